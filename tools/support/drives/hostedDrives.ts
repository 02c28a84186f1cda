import type { DriveChoice, DriveProvider } from '@/shared/drive/driveProvider';
import { DROPBOX } from '@/shared/drive/dropbox';
import { GOOGLE_DRIVE } from '@/shared/drive/googleDrive';
import type { DriveService } from '@/shared/drive/oauth';

import { testCrypto } from './folderDrive';
import { mockDropbox } from './mockDropbox';
import { MISSED_SEARCH_COUNT, mockGoogleDrive } from './mockGoogleDrive';
import {
  CLIENT_ID,
  REFRESH_TOKEN,
  startMockServer,
  type MockApi,
  type MockServer,
} from './mockServer';

export const HOSTED_DRIVES: [string, DriveService, () => MockApi][] = [
  ['Google Drive', GOOGLE_DRIVE, () => mockGoogleDrive('sha256')],
  ['Dropbox', DROPBOX, mockDropbox],
];

/** One account on a service's mock, reached through the app's own adapter. */
export interface HostedDrive {
  server: MockServer;
  choice: DriveChoice;
  /** As another device would find it a while later, when the search has caught up. */
  openLater(): Promise<DriveProvider>;
}

export async function startHostedDrive(
  service: DriveService,
  api: MockApi
): Promise<HostedDrive> {
  const server = await startMockServer(api);
  const choice: DriveChoice = {
    id: service.id,
    name: service.name,
    signIn: async () => REFRESH_TOKEN,
    open: (refreshToken) =>
      service.open({
        network: server.network,
        clientId: CLIENT_ID,
        refreshToken,
        crypto: testCrypto,
      }),
  };
  return {
    server,
    choice,
    async openLater() {
      const drive = choice.open(REFRESH_TOKEN);
      for (let count = 0; count < MISSED_SEARCH_COUNT; count++)
        await drive.list();
      return drive;
    },
  };
}
