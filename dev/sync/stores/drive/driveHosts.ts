import type { HttpTransport } from '@snipstow/native/sync/drive/http';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { DriveRequest, DriveResponse } from './messages';

type RequestHandler = (request: DriveRequest) => DriveResponse;

/** Delivers requests to the handler that `serve` received last. */
export interface DriveHost {
  origin: string;
  serve: (handleRequest: RequestHandler) => HttpTransport['fetch'];
}

/** Calls the handler directly, without a socket or a timer, so that runs are deterministic. */
export const inProcessHost: DriveHost = {
  origin: 'https://drive.invalid',
  serve:
    (handleRequest) =>
    async (url, { method, headers = {}, body = new Uint8Array() }) => {
      const response = handleRequest({ method, url: new URL(url), headers, body });
      const chunks = [response.body];
      return {
        status: response.status,
        headers: { get: (name) => response.headers[name.toLowerCase()] ?? null },
        body: { getReader: () => ({ read: async () => ({ value: chunks.shift() }) }) },
      };
    },
};

/** Starts an HTTP server on a free loopback port. */
export async function startLoopbackHost(): Promise<DriveHost & { stop: () => Promise<void> }> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function readRequest(request: IncomingMessage): Promise<DriveRequest> {
    return {
      method: request.method ?? '',
      url: new URL(request.url ?? '', origin),
      headers: request.headers as DriveRequest['headers'],
      body: await buffer(request),
    };
  }

  return {
    origin,
    serve(handleRequest) {
      server.removeAllListeners('request');
      server.on('request', (request: IncomingMessage, response: ServerResponse) => {
        readRequest(request)
          .then(handleRequest)
          .then(({ status, headers, body }) => response.writeHead(status, headers).end(body))
          .catch((error: Error) => response.destroy(error));
      });
      return (url, init) => fetch(url, { ...init, body: init.body?.slice() });
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
