import { getTagId, hasTag, normalizeText, tagNameSchema } from '@snipstow/domain';
import { useTagsQuery } from '@snipstow/feature-items';
import { Chip, ChipRow } from '@snipstow/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

const MAX_SUGGESTION_COUNT = 12;

export interface TagSuggestionsProps {
  text: string;
  excludedTagNames?: readonly string[];
  onSelect: (tagName: string) => void;
}

/** Offers the most used tags that contain `text`, and a new tag if `text` names none. */
export function TagSuggestions({
  text,
  excludedTagNames = [],
  onSelect,
}: TagSuggestionsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { data: tags = [] } = useTagsQuery();
  const typedName = text.trim();
  const suggestedTags = tags
    .filter((tag) => !hasTag(excludedTagNames, tag.id))
    .filter((tag) => normalizeText(tag.name).includes(normalizeText(typedName)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const knownTagNames = [...excludedTagNames, ...tags.map((tag) => tag.name)];
  const isNewTag =
    tagNameSchema.safeParse(typedName).success && !hasTag(knownTagNames, getTagId(typedName));

  if (suggestedTags.length === 0 && !isNewTag) return null;
  return (
    <ChipRow>
      {suggestedTags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          accessibilityLabel={t('items.form.addNamedTag', { name: tag.name })}
          dotColor={tag.color}
          onPress={() => onSelect(tag.name)}
        />
      ))}
      {isNewTag && (
        <Chip
          icon={Plus}
          label={t('items.form.createTag', { name: typedName })}
          onPress={() => onSelect(typedName)}
        />
      )}
    </ChipRow>
  );
}
