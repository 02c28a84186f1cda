export const HOST = '127.0.0.1';
export const PORT = Number(process.env.E2E_PORT || 4310);
export const ORIGIN = `http://${HOST}:${PORT}`;
/** Each port has its own build and results, so runs can overlap. */
export const RUN_FOLDER = `.cache/e2e/${PORT}`;

export const TILES_PATH = '/tile-server';
export const OUTAGE_PATH = `${TILES_PATH}/outage`;
export const TEST_TOKEN = 'pk.browser-tests';
