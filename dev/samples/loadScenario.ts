import { resolveImagePath, type Services } from '@snipstow/core';
import { migrateDatabase } from '@snipstow/database';
import { IMAGE_DIRECTORY, type ItemRecord } from '@snipstow/domain';
import { mergeItemRecords, moveItems } from '@snipstow/feature-items';
import { subDays } from 'date-fns/subDays';
import type { FakeBilling } from '../fakeBilling';
import { createFakeClock } from '../fakeDevice';
import { grantPremium } from '../grantPremium';
import type { MemoryFileStore } from '../memoryFileStore';
import { HOUSEHOLD_MOVES } from './household';
import type { SampleImageFileName } from './sampleImages';
import { createSampleRecords, type SampleRecord } from './sampleItem';
import { SCENARIOS, type ScenarioName } from './scenarios';

type ScenarioServices = Services & { billing: FakeBilling; fileStore: MemoryFileStore };

type SampleImageReader = (fileName: SampleImageFileName) => Promise<Uint8Array>;

/** Items with the same image get separate files that share one array of bytes. */
async function writeImageFiles(
  fileStore: MemoryFileStore,
  sampleRecords: SampleRecord[],
  readSampleImage: SampleImageReader,
): Promise<void> {
  const bytesByFileName = new Map<string, Promise<Uint8Array>>();

  async function writeImage(
    imagePath: string | null,
    fileName: SampleImageFileName,
  ): Promise<void> {
    if (imagePath === null) return;
    const bytes = bytesByFileName.get(fileName) ?? readSampleImage(fileName);
    bytesByFileName.set(fileName, bytes);
    await fileStore.writeFileBytes(resolveImagePath(fileStore, imagePath), await bytes);
  }

  await fileStore.createDirectory(resolveImagePath(fileStore, IMAGE_DIRECTORY));
  const writes = sampleRecords.flatMap(({ sample: { imageName, hasMissingFiles }, record }) =>
    imageName === null || hasMissingFiles
      ? []
      : [
          writeImage(record.thumbPath, `${imageName}.png`),
          writeImage(record.photoPath, `${imageName}.jpg`),
        ],
  );
  await Promise.all(writes);
}

/** Inserts each moved item at its source, then moves it, so that History has real batches. */
async function insertRecords(services: Services, records: ItemRecord[]): Promise<void> {
  const initialRecords = records.map((record) => {
    const move = HOUSEHOLD_MOVES.find(({ itemNames }) => itemNames.includes(record.name));
    const source = move && records.find(({ name }) => name === move.sourceName);
    return source ? { ...record, parentId: source.id } : record;
  });
  await services.database.runTransaction((transaction) =>
    mergeItemRecords(transaction, initialRecords, 'backup'),
  );

  for (const { itemNames, daysSinceMove } of HOUSEHOLD_MOVES) {
    const movedRecords = records.filter(({ name }) => itemNames.includes(name));
    if (movedRecords[0] === undefined) continue;
    const clock = createFakeClock(subDays(services.clock.getTime(), daysSinceMove));
    const itemIds = movedRecords.map(({ id }) => id);
    await moveItems({ ...services, clock }, itemIds, movedRecords[0].parentId);
  }
}

/** Fills the empty storage of `services` with the scenario's items, images and settings. */
export async function loadScenario(
  services: ScenarioServices,
  scenarioName: ScenarioName,
  readSampleImage: SampleImageReader,
): Promise<void> {
  const { listItems, isPremium, isSyncEnabled = false } = SCENARIOS[scenarioName];
  const sampleRecords = createSampleRecords(listItems(), services.clock.getTime());
  const records = sampleRecords.map(({ record }) => record);

  await Promise.all([
    writeImageFiles(services.fileStore, sampleRecords, readSampleImage),
    migrateDatabase(services.database),
  ]);
  await insertRecords(services, records);
  if (isPremium) grantPremium(services);
  services.settingsStore.setState({ isSyncEnabled });
}
