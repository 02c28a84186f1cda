import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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
afterAll(() => phone.dispose());

let downloads;
const shareButton = () => screen.getByRole('button', { name: 'Share' });
const fail = (trouble) =>
  act(async () => downloads.at(-1).reject(new DriveError(trouble)));

beforeEach(async () => {
  phone.reset();
  downloads = [];
  const { db, recordTrip } = await openJournal();
  const tripId = await recordTrip(walkEast(0, 20));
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
    await tx.run("UPDATE media_items SET offloaded = 1, remoteKey = 'key'");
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
  await screen.findByText('Fetching the original…');
});

test('offline, an offloaded item shows its thumbnail, and later its original, which leaves no copy', async () => {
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
  await fail('signedOut');
  expect(screen.getByText(/needs you to sign in again/)).toBeVisible();
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('leaving stops the download', async () => {
  await screen.unmountAsync();
  expect(downloads.map(({ signal }) => signal.aborted)).toEqual([true]);
});
