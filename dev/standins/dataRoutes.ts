import { request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import sirv from 'sirv';

export type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

export interface DataOrigins {
  /** Where `neckline scan --out` wrote. */
  snapshotFolder?: string;
  firestoreHost?: string;
}

const FILES_PREFIX = '/snapshot-files';

/** Serves market data from the app's own address, the only one that a phone on the same network can reach. */
export function dataRoutes({ snapshotFolder, firestoreHost }: DataOrigins): Middleware {
  const files = snapshotFolder && sirv(snapshotFolder, { dev: true });
  return (request, response, next) => {
    const { url = '', method } = request;
    if (files && url.startsWith(`${FILES_PREFIX}/`)) {
      request.url = url.slice(FILES_PREFIX.length);
      files(request, response);
    } else if (firestoreHost && url.startsWith('/v1/projects/')) {
      // No header is passed on: the emulator takes "Authorization: Bearer owner" as leave to skip the rules.
      const upstream = forward(`http://${firestoreHost}`, { method, path: url }, (reply) => {
        reply.pipe(response.writeHead(reply.statusCode!, reply.headers));
      });
      request.pipe(upstream.on('error', () => response.destroy()));
    } else {
      next();
    }
  };
}
