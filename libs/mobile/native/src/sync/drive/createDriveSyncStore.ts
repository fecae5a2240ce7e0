import type { Adapters, SyncStore } from '@snipstow/core';
import { downloadAtomically } from '../downloadAtomically';
import { deleteFiles } from './driveApi';
import { getAccessToken, throwAuthorizationFailure } from './driveAuthorization';
import { createDriveSession, type DriveSessionDependencies } from './driveSession';
import { createGeneration, listGenerationFiles, type Generation } from './generation';
import { downloadImage, uploadImage } from './imageFiles';
import { createInitialCursor, parseCursor, pullRecords } from './pullRecords';
import { compactRecordFiles, RECORD_FILE_NAME, writeRecordFile } from './recordFiles';

const DEFAULT_COMPACTION_FILE_COUNT = 30;

type DriveDependencies = DriveSessionDependencies &
  Pick<Adapters, 'fileStore' | 'idGenerator' | 'logger'>;

/** A push that finds `compactionFileCount` small record files merges them. */
export function createDriveSyncStore(
  dependencies: DriveDependencies,
  compactionFileCount = DEFAULT_COMPACTION_FILE_COUNT,
): SyncStore {
  const { authModule, fileStore, logger, transport } = dependencies;
  const { bindAccount, createClient } = createDriveSession(dependencies);
  let generation: Generation | null = null;

  function getGeneration(): Generation {
    if (generation === null) throw new Error('pull must precede every other Drive transfer');
    return generation;
  }

  return {
    provider: 'googleDrive',
    signedIn: async ({ signal }) => (await getAccessToken(authModule, signal)) !== null,
    signIn: async () => throwAuthorizationFailure(await authModule.authorizeInteractively()),
    getAccountId: bindAccount,

    async pull(since, options) {
      const client = createClient(options);
      const cursor = since === null ? await createInitialCursor(client) : parseCursor(since);
      if (generation?.markerFileId !== cursor.markerFileId) {
        generation = createGeneration(cursor.markerFileId);
      }
      return pullRecords(client, generation, cursor);
    },

    async push(changes, options) {
      if (changes.length === 0) return;
      const client = createClient(options);
      const earlierFiles = await listGenerationFiles(client, getGeneration(), RECORD_FILE_NAME);
      getGeneration().pushedFileIds.add(await writeRecordFile(client, changes));
      try {
        await compactRecordFiles(client, earlierFiles, compactionFileCount);
      } catch (error) {
        // The changes are stored, and a later push repeats the compaction.
        logger.logError('Drive compaction failed', error);
      }
    },

    async putFile(imagePath, sourcePath, options) {
      const upload = { fileStore, imagePath, sourcePath };
      await uploadImage(createClient(options), getGeneration(), upload);
    },

    getFile: (imagePath, outputPath, options) =>
      downloadAtomically(dependencies, outputPath, async (temporaryPath) => {
        const bytes = await downloadImage(createClient(options), getGeneration(), imagePath);
        if (bytes === null) return false;
        await transport.writeFile(temporaryPath, bytes);
        return true;
      }),

    async deleteFile(imagePath, options) {
      const client = createClient(options);
      await deleteFiles(client, await listGenerationFiles(client, getGeneration(), imagePath));
    },
  };
}
