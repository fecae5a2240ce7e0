import type { Adapters, SyncCallOptions, SyncStore } from '@snipstow/core';
import { downloadAtomically } from '../downloadAtomically';
import type { CloudKitModule, CloudKitResult } from './cloudKitModule';
import { getFoundValue, throwUnexpectedError } from './cloudKitResult';
import { createCloudKitSession } from './cloudKitSession';
import { createInitialCursor, pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

interface CloudKitDependencies extends Pick<Adapters, 'fileStore' | 'idGenerator'> {
  cloudKitModule: CloudKitModule;
  /** iOS has no sign-in screen for apps. The user signs in to iCloud in Settings. */
  openSettings: () => Promise<void>;
}

export function createCloudKitSyncStore(dependencies: CloudKitDependencies): SyncStore {
  const { cloudKitModule, idGenerator, openSettings } = dependencies;
  const session = createCloudKitSession(cloudKitModule);

  async function transferImage(
    method: 'uploadImage' | 'downloadImage',
    imagePath: string,
    localPath: string,
    options: SyncCallOptions,
  ): Promise<CloudKitResult<true>> {
    const subscription = cloudKitModule.addListener('onTransferProgress', ({ recordName }) => {
      if (recordName === imagePath) options.onActivity();
    });
    try {
      return await session.sendRequest(options, (cloudKit) =>
        cloudKit[method](imagePath, localPath),
      );
    } finally {
      subscription.remove();
    }
  }

  return {
    provider: 'iCloud',
    signedIn: session.isSignedIn,
    signIn: openSettings,
    getAccountId: session.bindAccount,

    async pull(since, options) {
      const cursor = since ?? (await createInitialCursor(session, idGenerator, options));
      return pullChanges(session, cursor, options);
    },

    push: (changes, options) => pushChanges(session, changes, options),

    async putFile(imagePath, sourcePath, options) {
      const findResult = await session.sendRequest(options, (cloudKit) =>
        cloudKit.findImage(imagePath),
      );
      if (getFoundValue(findResult)) return;
      const uploadResult = await transferImage('uploadImage', imagePath, sourcePath, options);
      throwUnexpectedError(uploadResult, 'serverRecordChanged');
    },

    getFile: (imagePath, outputPath, options) =>
      downloadAtomically(dependencies, outputPath, async (temporaryPath) => {
        const result = await transferImage('downloadImage', imagePath, temporaryPath, options);
        return getFoundValue(result) ?? false;
      }),

    async deleteFile(imagePath, options) {
      const result = await session.sendRequest(options, (cloudKit) =>
        cloudKit.deleteImage(imagePath),
      );
      throwUnexpectedError(result, 'unknownItem');
    },
  };
}
