import { Fragment, useState, type ReactNode } from 'react';

import { AppText } from './AppText';
import type { Choice } from './ChipGroup';
import { Hint } from './Field';
import { Column } from './Layout';
import { TextBox } from './TextBox';
import { ToggleRow } from './ToggleRow';

const MIN_SEARCHABLE_COUNT = 18;
const MAX_SHOWN_COUNT = 60;

export type Option<Value> = Choice<Value> & {
  detail?: string;
  leading?: ReactNode;
  /** Consecutive options with the same group share a heading. */
  group?: string;
};

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .trim()
    .toLowerCase();
}

/** A single choice from a list, with a search box when the list is long. */
export function OptionList<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const matches = options.filter((option) =>
    normalizeForSearch(option.label).includes(normalizeForSearch(search)),
  );

  return (
    <Column>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <TextBox
          label="Search"
          placeholder="Search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Column role="radiogroup" aria-label={label} gap={8}>
        {matches.slice(0, MAX_SHOWN_COUNT).map((option, index) => (
          <Fragment key={String(option.value)}>
            {option.group !== matches[index - 1]?.group && (
              <AppText variant="smallLabel" tone="quiet">
                {option.group}
              </AppText>
            )}
            <ToggleRow
              role="radio"
              title={option.label}
              subtitle={option.detail}
              leading={option.leading}
              isChecked={option.value === value}
              onChange={() => onChange(option.value)}
            />
          </Fragment>
        ))}
      </Column>
      {search !== '' && matches.length === 0 && <Hint>Nothing matches that search.</Hint>}
      {matches.length > MAX_SHOWN_COUNT && <Hint>Search to see the rest.</Hint>}
    </Column>
  );
}
