import { writeTemporaryFile } from '../temporaryFile';
import { createTestServices } from '../testing';
import { createBackgroundRemovalCutout } from './backgroundRemovalCutout';
import { findSubjectRegions } from './findSubjectRegions';
import { createTestPhoto } from './testPhoto';

it.each([0, 1, 4])('finds %i subjects on a uniform background', async (subjectCount) => {
  const services = await createTestServices();
  const bytes = createTestPhoto(services.canvasKit, { subjectCount });
  const path = await writeTemporaryFile(services, bytes, 'jpg');

  const subjects = await createBackgroundRemovalCutout(services).segmentSubjects(path);

  expect(subjects).toHaveLength(subjectCount);
});

it('finds no subject on a textured background', () => {
  const pixels = Uint8Array.from({ length: 16 * 16 * 4 }, (_value, index) => (index * 37) % 256);

  expect(findSubjectRegions({ width: 16, height: 16, pixels })).toEqual([]);
});
