import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { dataRoutes, type DataOrigins } from '@/dev/standins/dataRoutes';
import type { StandIn } from '@/dev/standins/metro';

import { expo, scratchPath } from './processes';

/** Makes a production web build with the given stand-ins, and gives its folder. */
export async function exportWeb(standIns: StandIn[]): Promise<string> {
  const folder = scratchPath(`web-${standIns.join('-')}`);
  await expo(['export', '--platform', 'web', '--source-maps', '--output-dir', folder], standIns);
  return folder;
}

export interface WebServer {
  url: string;
  close(): void;
}

/** Serves a web build and its data on a free loopback port. */
export async function serveWeb(folder: string, origins: DataOrigins): Promise<WebServer> {
  const routes = dataRoutes(origins);
  const app = sirv(folder, { single: true, etag: true });
  const server = createServer((request, response) => routes(request, response, () => app(request, response)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
