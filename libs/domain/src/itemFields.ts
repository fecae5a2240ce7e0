import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_TAG_LENGTH = 30;
export const MAX_LEAD_DAYS = 90;

export function countCodePoints(text: string): number {
  return [...text].length;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `exceeds ${maxLength} code points`);
}

export const tagNameSchema = createTextSchema(MAX_TAG_LENGTH).min(1);

/** The fields that a user edits. Forms, use cases, backups and sync share these rules. */
export const itemFieldsSchema = z.object({
  parentId: z.string().nullable(),
  name: createTextSchema(MAX_NAME_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
  tagNames: z.array(tagNameSchema),
  isContainer: z.boolean(),
  expiryDate: z.iso.date().nullable(),
  reminderLeadDays: z.int().min(0).max(MAX_LEAD_DAYS),
});

export type ItemFields = z.infer<typeof itemFieldsSchema>;
