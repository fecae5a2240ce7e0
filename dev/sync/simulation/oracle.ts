import type { Item, Timestamp } from '@snipstow/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { Violation } from './violation';

const RETENTION_MS = 30 * millisecondsInDay;
// Restoring an item can reactivate, detach and move it. Each edit may add 1 ms.
const MAX_EDITS_PER_ACTION = 3;

const CONTENT_FIELDS: (keyof Item)[] = [
  'parentId',
  'name',
  'note',
  'tagNames',
  'isContainer',
  'photoPath',
  'thumbPath',
  'status',
  'deletedAt',
];

interface LoggedEdit {
  editId: string;
  /** Bounds from the device's clock and the preceding edit. `updatedAt` is never read. */
  minTime: Timestamp;
  maxTime: Timestamp;
  /** True once a user has edited the result of this edit. */
  hasSuccessor: boolean;
  content: string;
  deletedAt: Timestamp | null;
}

interface ItemLog {
  edits: LoggedEdit[];
  lastSeenAt: Timestamp;
}

/** Predicts the final archive from what users did. It calls none of the app's merge code. */
export interface Oracle {
  /** `before` and `after` are one device's rows around a user action at device time `now`. */
  logAction: (before: readonly Item[], after: readonly Item[], now: Timestamp) => void;
  /** `latestTime` is the highest time that any device's clock has shown. */
  assertExpectedItems: (items: readonly Item[], latestTime: Timestamp) => void;
}

function serializeContent(item: Item): string {
  return JSON.stringify(item, CONTENT_FIELDS);
}

/** There are several only if concurrent edits happened within milliseconds of each other. */
function listLatestEdits(edits: readonly LoggedEdit[]): LoggedEdit[] {
  const latestTime = Math.max(...edits.map((edit) => edit.minTime));
  return edits.filter((edit) => !edit.hasSuccessor && edit.maxTime >= latestTime);
}

function assertValidPurge(item: Item, { edits }: ItemLog, latestTime: Timestamp): void {
  if (!edits.some(({ deletedAt }) => deletedAt !== null && latestTime - deletedAt > RETENTION_MS)) {
    throw new Violation('invalidPurge', `item ${item.id} has no deletion older than 30 days`);
  }
  if ([item.name, item.note, ...item.tagNames].join('') !== '') {
    throw new Violation('invalidPurge', `purged item ${item.id} keeps user text`);
  }
}

function assertLatestEdit(item: Item, { edits, lastSeenAt }: ItemLog): void {
  const content = serializeContent(item);
  const expectedContents = listLatestEdits(edits).map((edit) => edit.content);
  if (!expectedContents.includes(content)) {
    const message = `item ${item.id} is ${content}, expected ${expectedContents.join(' or ')}`;
    throw new Violation('lostEdit', message);
  }
  if (item.lastSeenAt !== lastSeenAt) {
    const message = `item ${item.id} has lastSeenAt ${item.lastSeenAt}, expected ${lastSeenAt}`;
    throw new Violation('lostEdit', message);
  }
}

export function createOracle(): Oracle {
  const logsByItemId = new Map<string, ItemLog>();

  function logRow(previous: Item | undefined, item: Item, now: Timestamp): void {
    const log = logsByItemId.get(item.id) ?? { edits: [], lastSeenAt: 0 };
    logsByItemId.set(item.id, log);
    log.lastSeenAt = Math.max(log.lastSeenAt, item.lastSeenAt);

    const content = serializeContent(item);
    if (previous?.editId === item.editId && serializeContent(previous) === content) return;
    const precedingEdit = log.edits.find((edit) => edit.editId === previous?.editId);
    if (precedingEdit !== undefined) precedingEdit.hasSuccessor = true;
    log.edits.push({
      editId: item.editId,
      minTime: Math.max(now, (precedingEdit?.minTime ?? 0) + 1),
      maxTime: Math.max(now, precedingEdit?.maxTime ?? 0) + MAX_EDITS_PER_ACTION,
      hasSuccessor: false,
      content,
      deletedAt: item.deletedAt,
    });
  }

  return {
    logAction(before, after, now) {
      const previousById = new Map(before.map((item) => [item.id, item]));
      for (const item of after) logRow(previousById.get(item.id), item, now);
    },
    assertExpectedItems(items, latestTime) {
      if (items.length > logsByItemId.size) {
        throw new Violation('divergence', `${items.length} items, expected ${logsByItemId.size}`);
      }
      for (const [itemId, log] of logsByItemId) {
        const item = items.find(({ id }) => id === itemId);
        if (item === undefined) throw new Violation('lostEdit', `item ${itemId} is missing`);
        if (item.isPurged) assertValidPurge(item, log, latestTime);
        else assertLatestEdit(item, log);
      }
    },
  };
}
