import type { CutoutErrorCode, ImageRectangle, SqlExecutor, SqlValue } from '@snipstow/core';
import { selectNumber } from '../sql';

/** A `single` draft waits for Cutout Review. A `batch` draft is saved by the queue. */
export type CaptureMode = 'single' | 'batch';

export type CutoutFallbackReason = 'noSubject' | CutoutErrorCode;

export type CutoutResult =
  | { thumbPath: string; fallbackReason: null }
  | { thumbPath: null; fallbackReason: CutoutFallbackReason };

export interface DraftSubject {
  thumbPath: string;
  /** The part of the draft's photo that becomes this subject's own photo. */
  crop: ImageRectangle;
}

/** The thumbnails that Cutout Review offers. */
export interface DraftReview {
  cropThumbPath: string;
  cutout: CutoutResult;
  /** Empty unless the photo has several separate subjects. */
  subjects: DraftSubject[];
}

/** A photo that is not an item yet. */
export interface CaptureDraft {
  id: string;
  parentId: string | null;
  mode: CaptureMode;
  /**
   * `received`: `photoPath` is the camera's or library's file. `encoded`: it is the JPEG to store.
   * `segmenting` lasts only for the native call, so reading it means that the process ended there.
   */
  stage: 'received' | 'encoded' | 'segmenting';
  photoPath: string;
  review: DraftReview | null;
}

type DraftRow = Omit<CaptureDraft, 'review'> & { review: string | null };

const DRAFT_COLUMNS = 'id, parent_id AS parentId, mode, stage, photo_path AS photoPath, review';

async function selectDrafts(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<CaptureDraft[]> {
  const rows = await executor.execute<DraftRow>(sql, parameters);
  return rows.map((row) => ({
    ...row,
    review: row.review === null ? null : (JSON.parse(row.review) as DraftReview),
  }));
}

export async function insertDraft(executor: SqlExecutor, draft: CaptureDraft): Promise<void> {
  await executor.execute(
    'INSERT INTO capture_drafts (id, parent_id, mode, stage, photo_path) VALUES (?, ?, ?, ?, ?)',
    [draft.id, draft.parentId, draft.mode, draft.stage, draft.photoPath],
  );
}

export async function updateDraft(executor: SqlExecutor, draft: CaptureDraft): Promise<void> {
  await executor.execute(
    'UPDATE capture_drafts SET stage = ?, photo_path = ?, review = ? WHERE id = ?',
    [draft.stage, draft.photoPath, draft.review && JSON.stringify(draft.review), draft.id],
  );
}

/** Returns the deleted draft, or undefined if it was already saved or discarded. */
export async function deleteDraft(
  executor: SqlExecutor,
  draftId: string,
): Promise<CaptureDraft | undefined> {
  const sql = `DELETE FROM capture_drafts WHERE id = ? RETURNING ${DRAFT_COLUMNS}`;
  const [draft] = await selectDrafts(executor, sql, [draftId]);
  return draft;
}

export async function findDraft(
  executor: SqlExecutor,
  draftId: string,
): Promise<CaptureDraft | undefined> {
  const sql = `SELECT ${DRAFT_COLUMNS} FROM capture_drafts WHERE id = ?`;
  const [draft] = await selectDrafts(executor, sql, [draftId]);
  return draft;
}

/** The oldest draft comes first. */
export function listDrafts(executor: SqlExecutor): Promise<CaptureDraft[]> {
  return selectDrafts(executor, `SELECT ${DRAFT_COLUMNS} FROM capture_drafts ORDER BY position`);
}

/** Queued photos will become items, so they count toward the free limit. */
export function countQueuedDrafts(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, "SELECT count(*) FROM capture_drafts WHERE mode = 'batch'");
}

export function listImagePathsOfDraft({ photoPath, review }: CaptureDraft): string[] {
  if (review === null) return [photoPath];
  const subjectThumbPaths = review.subjects.map((subject) => subject.thumbPath);
  return [photoPath, review.cropThumbPath, review.cutout.thumbPath, ...subjectThumbPaths].filter(
    (imagePath) => imagePath !== null,
  );
}

export async function listDraftImagePaths(executor: SqlExecutor): Promise<string[]> {
  return (await listDrafts(executor)).flatMap(listImagePathsOfDraft);
}
