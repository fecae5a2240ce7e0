import { SyncError, type SyncCallOptions } from '@snipstow/core';

// Hermes has TextEncoder and Expo installs TextDecoder, but React Native's types omit both.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string };

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: Uint8Array;
  /** A file that the platform streams as the body of a PUT. */
  sourcePath?: string;
}

export interface HttpResponse {
  status: number;
  headers: { get: (name: string) => string | null };
  body: Uint8Array;
}

interface ByteStream {
  getReader: () => { read: () => Promise<{ value?: Uint8Array }> };
}

export interface HttpTransport {
  fetch: (
    url: string,
    init: Pick<HttpRequest, 'method' | 'headers' | 'body'> & { signal: AbortSignal },
  ) => Promise<Omit<HttpResponse, 'body'> & { body: ByteStream | null }>;
  /** Sends a PUT, and resolves for every HTTP status. */
  uploadFile: (
    url: string,
    sourcePath: string,
    init: Pick<HttpRequest, 'headers'> & SyncCallOptions,
  ) => Promise<HttpResponse>;
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readStream(stream: ByteStream, onActivity: () => void): Promise<Uint8Array> {
  const reader = stream.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); result.value; result = await reader.read()) {
    chunks.push(result.value);
    onActivity();
  }
  return concatenateBytes(chunks);
}

/** Resolves for every HTTP status. A network failure or an abort rejects with `offline`. */
export async function sendHttpRequest(
  transport: HttpTransport,
  { url, sourcePath, ...init }: HttpRequest,
  { signal, onActivity }: SyncCallOptions,
): Promise<HttpResponse> {
  try {
    if (sourcePath !== undefined) {
      return await transport.uploadFile(url, sourcePath, { ...init, signal, onActivity });
    }
    const { status, headers, body } = await transport.fetch(url, { ...init, signal });
    onActivity();
    return { status, headers, body: body ? await readStream(body, onActivity) : new Uint8Array() };
  } catch (error) {
    throw new SyncError('offline', `${init.method} request did not complete`, { cause: error });
  }
}
