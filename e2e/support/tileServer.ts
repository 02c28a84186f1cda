import type { IncomingMessage, ServerResponse } from 'node:http';

import { ORIGIN, OUTAGE_PATH, TEST_TOKEN } from './address';
import { streetTile } from './streetTile';

const TILE_PATH =
  /\/styles\/v1\/[^/]+\/[^/]+\/tiles\/512\/\d+\/(\d+)\/(\d+)(@2x)?$/;

/** Each test has its own user agent, so an outage touches no other. */
const cutOffAgents = new Set<string | undefined>();

/** Answers as Mapbox's Static Tiles API does, or drops the connection in an outage. */
export function serveTiles(
  request: IncomingMessage,
  response: ServerResponse
): void {
  const { pathname, searchParams } = new URL(request.url ?? '', ORIGIN);
  const agent = request.headers['user-agent'];
  const tile = TILE_PATH.exec(pathname);

  if (pathname === OUTAGE_PATH) {
    if (request.method === 'PUT') cutOffAgents.add(agent);
    else cutOffAgents.delete(agent);
    response.writeHead(204).end();
  } else if (cutOffAgents.has(agent)) {
    request.socket.destroy();
  } else if (searchParams.get('access_token') !== TEST_TOKEN) {
    response.writeHead(401).end();
  } else if (!tile) {
    response.writeHead(404).end();
  } else {
    response
      .writeHead(200, {
        'content-type': 'image/png',
        'cache-control': 'no-store',
      })
      .end(streetTile(Number(tile[1]), Number(tile[2])));
  }
}
