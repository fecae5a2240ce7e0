import { deduplicateTagNames, MAX_TAG_LENGTH, splitTagText, tagNameSchema } from '@snipstow/domain';
import { Chip, Field, spacing, TextInput, useFieldFrameStyle } from '@snipstow/ui';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TagSuggestions } from '../components/TagSuggestions';
import { getLengthFeedback } from '../format/lengthFeedback';
import type { TagInput } from './formValues';

export interface TagFieldProps {
  value: TagInput;
  onChange: (value: TagInput) => void;
}

/** Turns each completed part of `text` into a tag. A part that is too long stays as text. */
function parseTagText(tagNames: readonly string[], text: string): TagInput {
  const parts = splitTagText(text);
  const unfinishedPart = parts.pop() ?? '';
  const completedNames = parts.map((part) => part.trim()).filter((name) => name !== '');
  const validNames = completedNames.filter((name) => tagNameSchema.safeParse(name).success);
  const invalidNames = completedNames.filter((name) => !validNames.includes(name));
  return {
    tagNames: deduplicateTagNames([...tagNames, ...validNames]),
    text: [...invalidNames, unfinishedPart].filter((part) => part !== '').join(','),
  };
}

export function TagField({ value, onChange }: TagFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { tagNames, text } = value;
  const [isFocused, setIsFocused] = useState(false);
  const lengthFeedback = getLengthFeedback(t, text, MAX_TAG_LENGTH);
  const frameStyle = useFieldFrameStyle({
    isFocused,
    hasError: lengthFeedback.error !== undefined,
  });

  return (
    <Field label={t('items.form.tags')} {...lengthFeedback}>
      <View style={[frameStyle, styles.control]}>
        {tagNames.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={t('items.form.removeNamedTag', { name })}
            trailingIcon={X}
            isSelected
            onPress={() => onChange({ text, tagNames: tagNames.filter((other) => other !== name) })}
          />
        ))}
        <TextInput
          aria-label={t('items.form.tags')}
          placeholder={t('items.form.addTag')}
          value={text}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
          style={styles.input}
          onChangeText={(newText) => onChange(parseTagText(tagNames, newText))}
          onSubmitEditing={() => onChange(parseTagText(tagNames, `${text}\n`))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <TagSuggestions
        text={text}
        excludedTagNames={tagNames}
        onSelect={(name) => onChange({ tagNames: [...tagNames, name], text: '' })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 5,
    paddingVertical: 5,
  },
  input: { flexGrow: 1, flexBasis: 110, minHeight: 36, paddingHorizontal: spacing.sm },
});
