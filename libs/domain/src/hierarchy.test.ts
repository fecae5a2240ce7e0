import { findMoveViolation, MISSING_DESTINATION, TOP_LEVEL_DESTINATION } from './hierarchy';

function createDestination(depth) {
  const pathIds = Array.from({ length: depth }, (_, index) => `level-${index + 1}`);
  return { pathIds, isActive: true, isContainer: true };
}

describe('findMoveViolation', () => {
  it.each([
    ['the top level', TOP_LEVEL_DESTINATION, null],
    ['a missing container', MISSING_DESTINATION, 'destinationUnavailable'],
    ['a plain item', { ...createDestination(1), isContainer: false }, 'destinationNotContainer'],
    ['the moved item', { ...createDestination(1), pathIds: ['box'] }, 'cycle'],
    ['a descendant', { ...createDestination(2), pathIds: ['box', 'bag'] }, 'cycle'],
  ])('validates a move to %s', (_description, destination, expectedViolation) => {
    const subtrees = { rootIds: new Set(['box']), height: 2 };

    expect(findMoveViolation(subtrees, destination)).toBe(expectedViolation);
  });

  it.each([
    [11, 1, null],
    [12, 1, 'maxDepthExceeded'],
    [9, 3, null],
    [10, 3, 'maxDepthExceeded'],
  ])('at depth %i with subtree height %i returns %s', (depth, height, expectedViolation) => {
    const subtrees = { rootIds: new Set(['box']), height };

    expect(findMoveViolation(subtrees, createDestination(depth))).toBe(expectedViolation);
  });
});
