import type { Item, PathSegment } from '@snipstow/domain';
import type { TFunction } from 'i18next';

const PATH_SEPARATOR = ' › ';
const MAX_SHORT_PATH_LENGTH = 3;

export function getItemName(t: TFunction, item: Pick<Item, 'name'>): string {
  return item.name === '' ? t('items.untitled') : item.name;
}

export function formatPath(t: TFunction, path: readonly PathSegment[]): string {
  if (path.length === 0) return t('items.topLevel');
  return path.map((segment) => getItemName(t, segment)).join(PATH_SEPARATOR);
}

/** Keeps the outermost and the two innermost containers of a long path. */
export function formatShortPath(t: TFunction, path: readonly PathSegment[]): string {
  if (path.length <= MAX_SHORT_PATH_LENGTH) return formatPath(t, path);
  return [formatPath(t, path.slice(0, 1)), '…', formatPath(t, path.slice(-2))].join(PATH_SEPARATOR);
}
