import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { insertMediaItem } from '@/entities/media/lib/mediaStore';
import { START_TS, walkEast } from '@tools/support/fixes';
import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';
import { renderPage } from '@tools/support/media/renderPage';
import { openJournal } from '@tools/support/testJournal';

jest.mock('expo-image', () => ({ Image: 'Picture' }));

const phone = installPhotoPhone('ios');
afterAll(() => phone.dispose());

// As the library's native halves do: iOS scales the size by the screen, and answers with a bare path.
jest.doMock('react-native-view-shot', () => ({
  async captureRef(_view: unknown, { width, height }: Record<string, number>) {
    const isIos = Platform.OS === 'ios';
    const scale = isIos ? PixelRatio.get() : 1;
    const uri = phone.writeFile(
      'tmp/shot.png',
      `${width * scale} by ${height * scale}`
    );
    return isIos ? decodeURI(new URL(uri).pathname) : uri;
  },
}));
const { ShareTripPage } = jest.requireActual('./ShareTripPage');

async function openPage({ hasPhoto = false, walkS = 900 } = {}) {
  phone.reset();
  const { db, recordTrip } = await openJournal();
  const tripId = await recordTrip(walkEast(0, walkS));
  if (hasPhoto)
    await db.write((tx) =>
      insertMediaItem(tx, {
        tripId,
        kind: 'photo',
        localUri: 'media/original.jpg',
        thumbUri: 'media/thumb.jpg',
        captureTs: START_TS,
        durationMs: null,
        libraryId: null,
        lat: null,
        lon: null,
        sizeBytes: 8,
        sha256: 'hash',
      })
    );
  await renderPage(db, <ShareTripPage route={{ params: { tripId } }} />);
  return screen.findByRole('button', { name: 'Share picture' });
}

test.each(['ios', 'android'] as const)(
  'on %s the sheet gets 1080 by 1350 pixels, in a file that outlives its answer',
  async (os) => {
    Platform.OS = os;
    const share = await openPage();
    await fireEventAsync.press(share);
    await waitFor(() => expect(phone.shared).toHaveLength(1));
    await waitFor(() => expect(share).toBeEnabled());
    expect(String(phone.shared[0].bytes)).toBe('1080 by 1350');
    expect(phone.filesIn('.')).toEqual([
      expect.stringMatching(/\/2026-06-09-Tuesday-morning-trip\.png$/),
    ]);
  }
);

test('Share waits for the photo, and takes the thumbnail when the original does not open', async () => {
  const share = await openPage({ hasPhoto: true });
  const photo = () => screen.UNSAFE_getByType('Picture' as never);
  expect(photo().props.source.uri).toMatch(/original\.jpg$/);
  await fireEventAsync(photo(), 'error');
  expect(photo().props.source.uri).toMatch(/thumb\.jpg$/);
  expect(share).toBeDisabled();
  await fireEventAsync(photo(), 'load', { source: {} });
  expect(share).toBeEnabled();
});

test('the ends are hidden at first, and the page says when that is the whole route', async () => {
  await openPage({ walkS: 200 });
  expect(screen.getByText(/hides all of this short route/)).toBeOnTheScreen();
});
