import fc from 'fast-check';
import { imagePathSchema } from './imagePath';
import { applyEdit, mergeRecords } from './itemRecord';

const BASE_VERSION = { updatedAt: 10, editId: 'm', lastSeenAt: 10, isPurged: false };

const versionArbitrary = fc.record({
  updatedAt: fc.nat(3),
  editId: fc.constantFrom('a', 'b', 'c'),
  lastSeenAt: fc.nat(3),
  isPurged: fc.boolean(),
});

describe('mergeRecords', () => {
  it.each([
    ['the higher updatedAt', { updatedAt: 11, editId: 'a' }],
    ['the higher editId at equal updatedAt', { editId: 'z' }],
    ['a purged tombstone over a later edit', { updatedAt: 1, isPurged: true }],
  ])('selects %s', (_description, winningFields) => {
    const winner = { ...BASE_VERSION, ...winningFields };

    expect(mergeRecords(BASE_VERSION, winner)).toEqual(winner);
  });

  it('takes the later lastSeenAt from the losing version', () => {
    const loser = { ...BASE_VERSION, updatedAt: 1, lastSeenAt: 99 };

    expect(mergeRecords(BASE_VERSION, loser)).toEqual({ ...BASE_VERSION, lastSeenAt: 99 });
  });

  it('keeps the image path when a copy of the same edit lacks it', () => {
    const completeVersion = { ...BASE_VERSION, photoPath: 'images/a.jpg' };

    expect(mergeRecords({ ...BASE_VERSION, photoPath: null }, completeVersion)).toEqual(
      completeVersion,
    );
  });

  it('gives the same result in any order', () => {
    fc.assert(
      fc.property(fc.array(versionArbitrary, { minLength: 2 }), (versions) => {
        expect(versions.reduceRight(mergeRecords)).toEqual(versions.reduce(mergeRecords));
      }),
      { seed: 1 },
    );
  });
});

describe('applyEdit', () => {
  it.each([
    [50, 50],
    [5, 11],
  ])('at time %i sets updatedAt to %i', (now, expectedUpdatedAt) => {
    expect(applyEdit(BASE_VERSION, {}, now, 'edit').updatedAt).toBe(expectedUpdatedAt);
  });
});

describe('imagePathSchema', () => {
  it.each([
    'images/../db.jpg',
    '/images/a.jpg',
    'images/a/b.jpg',
    'images/a.exe',
    'images/a.jpg\n',
  ])('rejects %j', (imagePath) => {
    expect(imagePathSchema.safeParse(imagePath).success).toBe(false);
  });
});
