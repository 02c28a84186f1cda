import { createServer } from 'node:http';

import sirv from 'sirv';

import { HOST, PORT, TILES_PATH } from './address';
import { exportApp } from './exportApp';
import { serveTiles } from './tileServer';

const serveApp = sirv(exportApp(), { single: true });

createServer((request, response) =>
  request.url?.startsWith(TILES_PATH)
    ? serveTiles(request, response)
    : serveApp(request, response)
).listen(PORT, HOST);
