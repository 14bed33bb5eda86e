import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_TAGS, TEXT_LENGTHS } from '../../../contract/limits';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { TextBox } from '../ui/TextBox';
import { Touchable } from '../ui/Touchable';

type Props = {
  label: string;
  placeholder: string;
  value: string[];
  fieldError: { message?: string } | undefined;
  onChange: (tags: string[]) => void;
};

/** Edits a list of tags. Text not yet added counts as the last tag, so Save never drops it. */
export function TagInput({ label, placeholder, value, fieldError, onChange }: Props): ReactNode {
  const [addedTags, setAddedTags] = useState(value);
  const [draft, setDraft] = useState('');
  // The error is the list's own, or one per tag.
  const error = [fieldError].flat().find(Boolean)?.message;

  function updateTags(nextTags: string[], nextDraft: string): void {
    setAddedTags(nextTags);
    setDraft(nextDraft);
    onChange([...new Set([...nextTags, nextDraft.trim()])].filter(Boolean));
  }

  function addDraft(): void {
    if (!error) updateTags(value, '');
  }

  return (
    <Field
      label={label}
      counter={`${value.length} / ${MAX_TAGS} tags of up to ${TEXT_LENGTHS.tag.max} characters`}
      error={error}
    >
      <Row gap={8}>
        <Column fills>
          <TextBox
            label={label}
            placeholder={placeholder}
            value={draft}
            isInvalid={error !== undefined}
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={(text) => updateTags(addedTags, text)}
            onSubmitEditing={addDraft}
          />
        </Column>
        <IconButton icon="add" label={`Add to ${label.toLowerCase()}`} onPress={addDraft} />
      </Row>
      <Row wraps style={styles.tagList}>
        {addedTags.map((tag, index) => (
          <Touchable
            key={index}
            aria-label={`Remove ${tag}`}
            onPress={() =>
              updateTags(
                addedTags.filter((other) => other !== tag),
                draft,
              )
            }
          >
            <Tag label={tag} icon="close" />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tagList: { rowGap: 0, columnGap: 8 },
});
