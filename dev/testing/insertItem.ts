import { resolveImagePath } from '@snipstow/core';
import { createImagePath, type Item, type ItemFields, type ItemImages } from '@snipstow/domain';
import { createItem } from '@snipstow/feature-items';
import { createTestPhoto } from '../imaging';
import type { TestServices } from './createTestServices';

type InsertedFields = Partial<ItemFields & ItemImages>;

/** Advances the clock by 1 ms, so that items sort in order of insertion. */
export async function insertItem(
  services: TestServices,
  fields: InsertedFields = {},
): Promise<Item> {
  const item = await createItem(services, fields);
  services.clock.advanceTime(1);
  return item;
}

async function writeImageFile(
  { canvasKit, fileStore, idGenerator }: TestServices,
  extension: 'jpg' | 'png',
): Promise<string> {
  const imagePath = createImagePath(idGenerator.generateId(), extension);
  const bytes = createTestPhoto(canvasKit, { width: 32, height: 24, extension });
  await fileStore.writeFileBytes(resolveImagePath(fileStore, imagePath), bytes);
  return imagePath;
}

/** Also writes a small decodable photo and thumbnail. */
export async function insertItemWithImages(
  services: TestServices,
  fields: InsertedFields = {},
): Promise<Item> {
  const photoPath = await writeImageFile(services, 'jpg');
  const thumbPath = await writeImageFile(services, 'png');
  return insertItem(services, { photoPath, thumbPath, cutoutUsed: true, ...fields });
}
