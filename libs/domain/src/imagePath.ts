import { z } from 'zod';
import type { ItemRecord } from './item';

export const IMAGE_DIRECTORY = 'images';

/** Accepts only a plain file name directly inside IMAGE_DIRECTORY. */
export const imagePathSchema = z.string().regex(/^images\/[\w-]{1,100}\.(jpg|png)$/);

export function createImagePath(uniqueId: string, extension: 'jpg' | 'png'): string {
  return `${IMAGE_DIRECTORY}/${uniqueId}.${extension}`;
}

export function listImagePaths(item: Pick<ItemRecord, 'photoPath' | 'thumbPath'>): string[] {
  return [item.photoPath, item.thumbPath].filter((imagePath) => imagePath !== null);
}
