import type { ProgressOptions, Services } from '@snipstow/core';
import { deleteImageFiles, type FileServices } from '@snipstow/feature-items';
import { scaleProgress } from '../progress';
import { applyPlan } from './applyPlan';
import { createImageImporter } from './imageImporter';
import { closeBackup, type OpenedBackup } from './openBackup';
import {
  countPlannedItems,
  planRestore,
  type PlannedItem,
  type RestoreCounts,
} from './planRestore';

export interface RestoreOptions {
  recoversDeletedItems: boolean;
  restoresSettings: boolean;
}

export interface RestoreResult extends RestoreCounts {
  settingsOutcome: 'skipped' | 'restored' | 'failed';
}

type RestoreServices = FileServices &
  Pick<Services, 'database' | 'events' | 'idGenerator' | 'settingsStore'>;

/** Plans inside the transaction, because sync may have changed the archive since the preview. */
async function commitItems(
  services: RestoreServices,
  backup: OpenedBackup,
  { recoversDeletedItems }: RestoreOptions,
  progress: ProgressOptions,
): Promise<PlannedItem[]> {
  const { database, fileStore, idGenerator } = services;
  const importer = createImageImporter(services, backup.rootDirectory);
  const planProgress = scaleProgress(progress, 0, 0.1);
  const applyProgress = scaleProgress(progress, 0.1, 1);

  try {
    return await database.runTransaction(async (transaction) => {
      const plan = (await planRestore(fileStore, transaction, backup, planProgress)).filter(
        (item) => recoversDeletedItems || item.outcome !== 'recoverable',
      );
      await applyPlan(transaction, plan, importer, idGenerator.generateId(), applyProgress);
      return plan;
    });
  } catch (error) {
    await importer.deleteImportedImages();
    throw error;
  } finally {
    await closeBackup(services);
  }
}

/** Never throws, because the items are already committed. */
function restoreSettings(services: RestoreServices, backup: OpenedBackup): 'restored' | 'failed' {
  try {
    services.settingsStore.setState(backup.settings);
    return 'restored';
  } catch (error) {
    services.logger.logError('Failed to store the restored settings', error);
    return 'failed';
  }
}

/** Merges `backup` into the archive and closes it. If this rejects, the archive is unchanged. */
export async function restoreBackup(
  services: RestoreServices,
  backup: OpenedBackup,
  options: RestoreOptions,
  progress: ProgressOptions,
): Promise<RestoreResult> {
  const plan = await commitItems(services, backup, options, progress);
  const settingsOutcome = options.restoresSettings ? restoreSettings(services, backup) : 'skipped';
  services.events.emit('itemsChanged', { source: 'local' });
  const replacedImagePaths = plan.flatMap((item) => item.replacedImagePaths);
  await deleteImageFiles(services, replacedImagePaths);
  return { ...countPlannedItems(plan), settingsOutcome };
}
