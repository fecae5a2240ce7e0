import type { LocalDate, Timestamp } from './localDate';

/** The fields of an item that sync and backups carry between devices. */
export interface ItemRecord {
  id: string;
  parentId: string | null;
  name: string;
  note: string;
  tagNames: string[];
  isContainer: boolean;
  /** Relative to the data directory. Null for a container that was created without a photo. */
  thumbPath: string | null;
  photoPath: string | null;
  cutoutUsed: boolean;
  expiryDate: LocalDate | null;
  reminderLeadDays: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  lastSeenAt: Timestamp;
  status: 'active' | 'discarded';
  /** A deleted item stays as a tombstone, so that the deletion reaches other devices. */
  deletedAt: Timestamp | null;
  /** Random per edit. It breaks ties between equal `updatedAt` values. */
  editId: string;
  /** True for a tombstone whose cloud images may be deleted. No edit can restore it. */
  isPurged: boolean;
}

export type RepairReason = 'invalidParent' | 'cycle' | 'maxDepthExceeded';

/** Where this device shows an item. It is derived from the records and never synced. */
export interface Placement {
  effectiveParentId: string | null;
  /** Why the item is at the top level although it has a `parentId`. */
  repairReason: RepairReason | null;
}

export interface Item extends ItemRecord, Placement {
  /** The number of active items directly inside. */
  childCount: number;
}

export type ItemImages = Pick<ItemRecord, 'photoPath' | 'thumbPath' | 'cutoutUsed'>;

export type PathSegment = Pick<ItemRecord, 'id' | 'name'>;

export interface LocatedItem extends Item {
  /** The item's ancestors, root first. */
  path: PathSegment[];
}

export interface ItemWithPreview extends Item {
  /** The thumbnails of the newest few children. */
  previewThumbPaths: string[];
}

export function isActiveItem(item: Pick<ItemRecord, 'status' | 'deletedAt'>): boolean {
  return item.status === 'active' && item.deletedAt === null;
}
