import { useState, type ReactNode } from 'react';

import { AppText } from './AppText';
import { Field, FieldBox } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  placeholder?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
  /** Shown in the sheet while there are no options. */
  emptyContent?: ReactNode;
};

/** A field that opens its options in a sheet. */
export function Picker<Value>({
  label,
  placeholder = 'Choose',
  options,
  value,
  onChange,
  hint,
  error,
  emptyContent,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  function selectOption(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${selected?.label ?? placeholder}`}
        onPress={() => setIsOpen(true)}
      >
        <FieldBox>
          {selected?.leading}
          <Column fills>
            <AppText variant={selected ? 'label' : 'body'} tone={selected ? 'text' : 'quiet'}>
              {selected?.label ?? placeholder}
            </AppText>
          </Column>
          <Icon name="chevron-down" />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {options.length === 0 ? (
            emptyContent
          ) : (
            <OptionList label={label} options={options} value={value} onChange={selectOption} />
          )}
        </Sheet>
      )}
    </Field>
  );
}
