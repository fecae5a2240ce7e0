import {
  addCalendarDays,
  createImagePath,
  toLocalDate,
  type ItemRecord,
  type Timestamp,
} from '@snipstow/domain';
import { subDays } from 'date-fns/subDays';
import type { SampleImageName } from './sampleImages';

/** Days count from the day on which the scenario loads. */
export interface SampleItem extends Partial<ItemRecord> {
  name: string;
  /** Null for an item that has no image. */
  imageName: SampleImageName | null;
  /** The record references its images, but the files do not exist. */
  hasMissingFiles?: boolean;
  daysUntilExpiry?: number;
  daysSinceSeen?: number;
  /** An item with this field is a container. */
  children?: SampleItem[];
}

export interface SampleRecord {
  sample: SampleItem;
  record: ItemRecord;
}

const DAYS_SINCE_CREATION = 400;

/** Flattens the tree. Earlier items are newer, so grids show them in the order of the tree. */
export function createSampleRecords(roots: SampleItem[], now: Timestamp): SampleRecord[] {
  const sampleRecords: SampleRecord[] = [];
  const today = toLocalDate(now);

  function addSample(sample: SampleItem, parentId: string | null): void {
    const index = sampleRecords.length;
    const { imageName, children, daysUntilExpiry, daysSinceSeen = (index * 5) % 24 } = sample;
    const id = `sample-${index}`;
    const createdAt = subDays(now, DAYS_SINCE_CREATION).getTime() - index;
    const record: ItemRecord = {
      id,
      parentId,
      note: '',
      tagNames: [],
      isContainer: children !== undefined,
      thumbPath: imageName && createImagePath(id, 'png'),
      photoPath: imageName && createImagePath(id, 'jpg'),
      cutoutUsed: imageName !== null,
      expiryDate: daysUntilExpiry === undefined ? null : addCalendarDays(today, daysUntilExpiry),
      reminderLeadDays: 7,
      createdAt,
      updatedAt: createdAt,
      lastSeenAt: subDays(now, daysSinceSeen).getTime(),
      status: 'active',
      deletedAt: null,
      editId: id,
      isPurged: false,
      ...sample,
    };
    sampleRecords.push({ sample, record });
    children?.forEach((child) => addSample(child, id));
  }

  roots.forEach((root) => addSample(root, null));
  return sampleRecords;
}
