import {
  deduplicateTagNames,
  itemFieldsSchema,
  tagNameSchema,
  type ItemFields,
} from '@snipstow/domain';
import { z } from 'zod';

/** The state of a tag field: its chips, and the text that is not a chip yet. */
export interface TagInput {
  tagNames: string[];
  text: string;
}

/** Text that is still in the field counts as a tag, so that Save never drops it. */
export function listEnteredTagNames({ tagNames, text }: TagInput): string[] {
  return text.trim() === '' ? tagNames : deduplicateTagNames([...tagNames, text.trim()]);
}

export const itemFormSchema = itemFieldsSchema
  .omit({ tagNames: true })
  .extend({
    tags: z
      .object({ tagNames: z.array(z.string()), text: z.string() })
      .transform(listEnteredTagNames)
      .pipe(z.array(tagNameSchema)),
  })
  .transform(({ tags, ...fields }): ItemFields => ({ ...fields, tagNames: tags }));

export type ItemFormValues = z.input<typeof itemFormSchema>;

export function toFormValues({ tagNames, ...fields }: ItemFields): ItemFormValues {
  return { ...fields, tags: { tagNames, text: '' } };
}

export function selectChangedFields(
  initialFields: ItemFields,
  fields: ItemFields,
): Partial<ItemFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof ItemFields]),
    ),
  );
}
