import type { ShareSheet } from '@snipstow/core';
import Share from 'react-native-share';
import { toFileUri } from './fileUri';

export function createShareSheet(): ShareSheet {
  return {
    async shareZip(zipPath) {
      const { success } = await Share.open({
        url: toFileUri(zipPath),
        type: 'application/zip',
        failOnCancel: false,
      });
      return success ? 'shared' : 'dismissed';
    },
  };
}
