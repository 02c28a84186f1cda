import { randomUUID } from 'node:crypto';

import {
  test as base,
  devices,
  expect,
  type BrowserContext,
} from '@playwright/test';

import { HOST, OUTAGE_PATH } from './address';
import { watchFixDelivery } from './walk';

export { expect };
export { expectAccessible } from './accessibility';
export { foggedShare, isFoggedAt, pixelOf, showsTiles } from './mapPixels';
export { standAt, straightRoute, walk } from './walk';

interface TileServer {
  /** Drops this test's tile requests. Tiles already drawn stay until the map needs another. */
  takeDown(): Promise<void>;
  bringBack(): Promise<void>;
}

const leavesLoopback = (url: URL) =>
  /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== HOST;

/** Lends the context, and fails the test on a request that leaves loopback or an uncaught error. */
export async function guard(
  context: BrowserContext,
  provide: (context: BrowserContext) => Promise<void>
): Promise<void> {
  const outsideRequests: string[] = [];
  const pageErrors: string[] = [];
  await context.route(leavesLoopback, (route) => {
    outsideRequests.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(leavesLoopback, (socket) => {
    outsideRequests.push(socket.url());
    return socket.close();
  });
  context.on('weberror', (failure) => {
    const { stack, message } = failure.error();
    pageErrors.push(stack || message);
  });
  await context.addInitScript(watchFixDelivery);

  await provide(context);

  expect(outsideRequests, 'requests that left loopback').toEqual([]);
  expect(pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<{ tileServer: TileServer }>({
  userAgent: ({ browserName }, provide) =>
    provide(
      `${devices['Desktop Chrome'].userAgent} ${browserName}-test/${randomUUID()}`
    ),

  context: ({ context }, provide) => guard(context, provide),

  tileServer: async ({ request }, provide) => {
    const send = async (method: string) => {
      await request.fetch(OUTAGE_PATH, { method, failOnStatusCode: true });
    };
    await provide({
      takeDown: () => send('PUT'),
      bringBack: () => send('DELETE'),
    });
  },
});
