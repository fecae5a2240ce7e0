import { SyncError, type SyncCallOptions } from '@snipstow/core';
import { callUntilAborted } from '../callUntilAborted';
import type { CloudKitModule, CloudKitResult } from './cloudKitModule';
import { getValue } from './cloudKitResult';

export interface CloudKitSession {
  isSignedIn: (options: SyncCallOptions) => Promise<boolean>;
  /** Binds later requests to the device's current account, and returns its ID. */
  bindAccount: (options: SyncCallOptions) => Promise<string>;
  sendRequest: <Value>(
    options: SyncCallOptions,
    startRequest: (cloudKitModule: CloudKitModule) => Promise<CloudKitResult<Value>>,
  ) => Promise<CloudKitResult<Value>>;
}

export function createCloudKitSession(cloudKitModule: CloudKitModule): CloudKitSession {
  let boundAccountId: string | null = null;

  async function fetchAccountId({ signal }: SyncCallOptions): Promise<string> {
    return getValue(await callUntilAborted(signal, () => cloudKitModule.getAccountId()));
  }

  return {
    async isSignedIn({ signal }) {
      const result = await callUntilAborted(signal, () => cloudKitModule.getAccountStatus());
      const status = getValue(result);
      const message = `iCloud account status is ${status}`;
      if (status === 'restricted') throw new SyncError('refused', message);
      if (status === 'couldNotDetermine') throw new SyncError('offline', message);
      return status === 'available';
    },

    async bindAccount(options) {
      boundAccountId = await fetchAccountId(options);
      return boundAccountId;
    },

    async sendRequest(options, startRequest) {
      // CloudKit sends a request to whichever account the device has at that moment.
      if ((await fetchAccountId(options)) !== boundAccountId) {
        throw new SyncError('accountChanged', 'the iCloud account changed after getAccountId');
      }
      const result = await callUntilAborted(options.signal, () => startRequest(cloudKitModule));
      options.onActivity();
      return result;
    },
  };
}
