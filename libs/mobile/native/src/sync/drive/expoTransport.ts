import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { toFileUri } from '../../fileUri';
import { writeBytes } from '../../writeBytes';
import { encodeText, type HttpTransport } from './http';

export function createExpoTransport(): HttpTransport {
  return {
    fetch: (url, init) =>
      fetch(url, { ...init, body: init.body?.slice().buffer, credentials: 'omit' }),

    async uploadFile(url, sourcePath, { headers, signal, onActivity }) {
      const result = await new File(toFileUri(sourcePath)).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: onActivity,
      });
      return {
        status: result.status,
        headers: new Headers(result.headers),
        body: encodeText(result.body),
      };
    },

    writeFile: writeBytes,
  };
}
