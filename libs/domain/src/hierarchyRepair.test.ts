import fc from 'fast-check';
import { derivePlacements } from './hierarchyRepair';

function createNode(id, parentId, overrides = {}) {
  return { id, parentId, isActive: true, isContainer: true, ...overrides };
}

function createChain(length) {
  return Array.from({ length }, (_, index) =>
    createNode(`n${index + 1}`, index === 0 ? null : `n${index}`),
  );
}

function listRepairs(nodes) {
  return [...derivePlacements(nodes)]
    .filter(([, placement]) => placement.repairReason !== null)
    .map(([id, placement]) => [id, placement.repairReason]);
}

describe('derivePlacements', () => {
  it('keeps an item in its valid parent', () => {
    const placements = derivePlacements(createChain(2));

    expect(placements.get('n2')).toEqual({ effectiveParentId: 'n1', repairReason: null });
  });

  it.each([
    ['missing', []],
    ['inactive', [createNode('box', null, { isActive: false })]],
    ['not a container', [createNode('box', null, { isContainer: false })]],
  ])('moves an item to the top level when its parent is %s', (_description, parents) => {
    const placements = derivePlacements([...parents, createNode('socks', 'box')]);

    expect(placements.get('socks')).toEqual({
      effectiveParentId: null,
      repairReason: 'invalidParent',
    });
  });

  it('detaches only the lowest id of a cycle', () => {
    const nodes = [
      createNode('a', 'd'),
      createNode('d', 'b'),
      createNode('b', 'c'),
      createNode('c', 'd'),
    ];

    expect(listRepairs(nodes)).toEqual([['b', 'cycle']]);
  });

  it('detaches each item that would be at depth 13', () => {
    expect(listRepairs(createChain(26))).toEqual([
      ['n13', 'maxDepthExceeded'],
      ['n25', 'maxDepthExceeded'],
    ]);
  });

  it('handles a chain that is longer than the call stack', () => {
    expect(listRepairs(createChain(24_000))).toHaveLength(1999);
  });

  it('does not depend on the order of the nodes', () => {
    const parentIndexes = fc.array(fc.option(fc.nat(29)), { minLength: 30, maxLength: 30 });

    fc.assert(
      fc.property(parentIndexes, (indexes) => {
        const nodes = indexes.map((parentIndex, index) =>
          createNode(`n${index}`, parentIndex === null ? null : `n${parentIndex}`),
        );

        expect(derivePlacements([...nodes].reverse())).toEqual(derivePlacements(nodes));
      }),
      { seed: 1 },
    );
  });
});
