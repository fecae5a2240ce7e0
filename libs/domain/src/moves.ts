import type { Timestamp } from './localDate';
import { findMoveViolation, type Destination } from './hierarchy';

export const MAX_MOVE_BATCH_COUNT = 20;

export interface MoveBatch {
  id: string;
  createdAt: Timestamp;
  destinationId: string | null;
  itemCount: number;
}

export interface MoveEntry {
  itemId: string;
  fromParentId: string | null;
  toParentId: string | null;
}

export interface CandidateMove {
  itemId: string;
  subtreeHeight: number;
  destination: Destination;
}

/**
 * Validates moves of sibling items to different destinations, in order. A destination can lie
 * inside another of the siblings, so each accepted move updates the paths and heights that the
 * remaining moves are checked against.
 */
export function selectValidMoves<Move extends CandidateMove>(moves: readonly Move[]): Move[] {
  const heightsById = new Map(moves.map((move) => [move.itemId, move.subtreeHeight]));
  const acceptedMovesById = new Map<string, Move>();

  function resolvePathIds(pathIds: readonly string[]): readonly string[] {
    for (const [index, id] of pathIds.entries()) {
      const acceptedMove = acceptedMovesById.get(id);
      if (acceptedMove !== undefined) {
        return [...resolvePathIds(acceptedMove.destination.pathIds), ...pathIds.slice(index)];
      }
    }
    return pathIds;
  }

  for (const move of moves) {
    const height = heightsById.get(move.itemId) ?? move.subtreeHeight;
    const pathIds = resolvePathIds(move.destination.pathIds);
    const subtree = { rootIds: new Set([move.itemId]), height };
    if (findMoveViolation(subtree, { ...move.destination, pathIds }) !== null) continue;

    acceptedMovesById.set(move.itemId, move);
    for (const [index, ancestorId] of pathIds.entries()) {
      const heightWithItem = pathIds.length - index + height;
      heightsById.set(ancestorId, Math.max(heightsById.get(ancestorId) ?? 1, heightWithItem));
    }
  }
  return [...acceptedMovesById.values()];
}
