import type { Adapters, SyncStore } from '@snipstow/core';
import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import type { CloudKitModule } from './cloudKit/cloudKitModule';
import { createCloudKitSyncStore } from './cloudKit/createCloudKitSyncStore';
import { createDriveSyncStore } from './drive/createDriveSyncStore';
import type { DriveAuthModule } from './drive/driveAuthorization';
import { createExpoTransport } from './drive/expoTransport';

export function createPhoneSyncStore(
  services: Pick<Adapters, 'fileStore' | 'idGenerator' | 'logger'>,
): SyncStore {
  if (Platform.OS === 'ios') {
    return createCloudKitSyncStore({
      ...services,
      cloudKitModule: requireNativeModule<CloudKitModule>('SnipstowCloudKit'),
      openSettings: () => Linking.openSettings(),
    });
  }
  return createDriveSyncStore({
    ...services,
    authModule: requireNativeModule<DriveAuthModule>('SnipstowDriveAuth'),
    origin: 'https://www.googleapis.com',
    transport: createExpoTransport(),
  });
}
