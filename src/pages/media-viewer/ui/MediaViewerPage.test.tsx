import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  removeMediaFile,
  sweepMediaFiles,
} from '@/entities/media/lib/mediaFiles';
import { MEDIA_TOPIC } from '@/entities/media/lib/mediaItem';
import { insertMediaItem } from '@/entities/media/lib/mediaStore';
import { OriginalsContext } from '@/entities/media/model/OriginalsContext';
import { DriveError } from '@/shared/drive/driveProvider';
import { START_TS, walkEast } from '@tools/support/fixes';
import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';
import { renderPage } from '@tools/support/media/renderPage';
import { openJournal } from '@tools/support/testJournal';

jest.mock('expo-image', () => ({ Image: 'Picture' }));
jest.mock('react-native-video', () => 'Player');

const phone = installPhotoPhone('ios');
const { MediaViewerPage } = jest.requireActual('./MediaViewerPage');
const { deviceFiles } = jest.requireActual('@/shared/files/deviceFiles');
afterAll(() => phone.dispose());

let db, downloads;
const shareButton = () => screen.getByRole('button', { name: 'Share' });
const fail = (trouble) =>
  act(async () => downloads.at(-1).reject(new DriveError(trouble)));

const playedUri = () => screen.UNSAFE_getByType('Player').props.source.uri;
/** As the storage saver would, and until the screen has heard of it. */
const changeItem = (change) =>
  act(async () => {
    await db.write(async (tx) => {
      await tx.run(`UPDATE media_items SET ${change}`);
      tx.changed(MEDIA_TOPIC);
    });
    await new Promise((resolve) => setTimeout(resolve, 100));
  });

async function openVideo({ offloaded }) {
  phone.reset();
  downloads = [];
  const journal = await openJournal();
  db = journal.db;
  const tripId = await journal.recordTrip(walkEast(0, 20));
  await db.write(async (tx) => {
    await insertMediaItem(tx, {
      tripId,
      kind: 'video',
      localUri: 'media/gone.mov',
      thumbUri: 'media/thumb.jpg',
      captureTs: START_TS,
      durationMs: null,
      libraryId: null,
      lat: null,
      lon: null,
      sizeBytes: 8,
      sha256: 'hash',
    });
    await tx.run("UPDATE media_items SET offloaded = ?, remoteKey = 'key'", [
      offloaded,
    ]);
  });
  const fetchOriginal = (_, path, signal) =>
    new Promise((resolve, reject) =>
      downloads.push({ path, signal, resolve, reject })
    );
  await renderPage(
    db,
    <OriginalsContext value={fetchOriginal}>
      <MediaViewerPage route={{ params: { tripId, itemId: 1 } }} />
    </OriginalsContext>
  );
  fireEvent(await screen.findByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  if (offloaded) await screen.findByText('Fetching the original…');
}

test('offline, an offloaded item shows its thumbnail, and later its original, which leaves no copy', async () => {
  await openVideo({ offloaded: 1 });
  expect(shareButton()).toBeDisabled();
  await fail('unreachable');
  expect(screen.getByText('Original unavailable offline')).toBeVisible();
  expect(screen.getByLabelText(/^Video, /).props).toMatchObject({
    accessible: true,
    source: { uri: expect.stringMatching(/thumb\.jpg$/) },
  });
  expect(screen.UNSAFE_queryByType('Player')).toBeNull();
  expect(shareButton()).toBeDisabled();

  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Fetching the original…');
  const { path, resolve } = downloads[1];
  expect(path).toMatch(/^cache\/.*\.mov$/);
  const uri = phone.writeFile(`Caches/${path}`, 'original');
  await act(async () => resolve());
  expect(screen.UNSAFE_getByType('Player').props.source).toEqual({ uri });
  expect(shareButton()).toBeEnabled();

  await screen.unmountAsync();
  await waitFor(() => expect(phone.filesIn('Caches')).toEqual([]));
});

test('a drive that answers with a refusal is not called offline', async () => {
  await openVideo({ offloaded: 1 });
  await fail('signedOut');
  expect(screen.getByText(/needs you to sign in again/)).toBeVisible();
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('leaving stops the download', async () => {
  await openVideo({ offloaded: 1 });
  await screen.unmountAsync();
  expect(downloads.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('the original is fetched again when the connection returns', async () => {
  await openVideo({ offloaded: 1 });
  await fail('unreachable');
  const report = (network) =>
    act(async () => NetInfo.addEventListener.mock.lastCall[0](network));
  await report({ isConnected: false, type: 'none' });
  expect(downloads).toHaveLength(1);
  await report({ isConnected: true, type: 'wifi' });
  await act(async () => downloads[1].resolve());
  expect(screen.queryByText(/unavailable/)).toBeNull();
  expect(shareButton()).toBeEnabled();
});

test('a video plays on while the saver offloads it, and its file goes afterwards', async () => {
  await openVideo({ offloaded: 0 });
  const uri = phone.writeFile('Documents/media/gone.mov', 'original');
  await changeItem('offloaded = 1');
  await removeMediaFile(deviceFiles, 'media/gone.mov');
  await sweepMediaFiles(db, deviceFiles);
  expect([playedUri(), downloads]).toEqual([uri, []]);
  expect(phone.filesIn('Documents')).toHaveLength(1);

  await screen.unmountAsync();
  await waitFor(() => expect(phone.filesIn('Documents')).toEqual([]));
});

test('a fetched video plays on while the saver brings it back', async () => {
  await openVideo({ offloaded: 1 });
  await act(async () => downloads[0].resolve());
  const uri = playedUri();
  await changeItem("offloaded = 0, localUri = 'media/back.mov'");
  expect(playedUri()).toBe(uri);
});

test('an unavailable video plays once the saver has brought it back', async () => {
  await openVideo({ offloaded: 1 });
  await fail('unreachable');
  await changeItem("offloaded = 0, localUri = 'media/back.mov'");
  expect(playedUri()).toMatch(/back\.mov$/);
});
