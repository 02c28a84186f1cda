import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { insertMediaItem } from '@/entities/media/lib/mediaStore';
import { offsetBy } from '@/shared/geo/sphere';
import { HOME, START_TS, walkEast } from '@tools/support/fixes';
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

async function openPage({ photos = [], walkS = 900 } = {}) {
  phone.reset();
  const { db, recordTrip } = await openJournal();
  const tripId = await recordTrip(walkEast(0, walkS));
  for (const [name, facts] of photos)
    await db.write((tx) =>
      insertMediaItem(tx, {
        tripId,
        kind: 'photo',
        localUri: `media/${name}.jpg`,
        thumbUri: 'media/thumb.jpg',
        captureTs: START_TS + 400_000,
        durationMs: null,
        libraryId: null,
        lat: null,
        lon: null,
        sizeBytes: 8,
        sha256: name,
        ...facts,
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
  const share = await openPage({ photos: [['original', {}]] });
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

const shownPhoto = () =>
  screen
    .UNSAFE_queryByType('Picture' as never)
    ?.props.source.uri.match(/(\w+)\.jpg$/)[1];
const turn = (label, on) =>
  fireEventAsync(screen.getByLabelText(label), 'valueChange', on);

test('with the ends hidden, the photo is the first that was taken away from both', async () => {
  await openPage({
    photos: [
      ['breakfast', { captureTs: START_TS - 3_600_000 }],
      ['door', offsetBy(HOME, 190, 0)],
      [
        'arrival',
        walkEast(0, 900)
          .slice(-1)
          .map(({ lat, lon }) => ({ lat, lon }))[0],
      ],
      ['view', offsetBy(HOME, 600, 0)],
    ],
  });
  expect(shownPhoto()).toBe('view');
  await turn('Hide start and end', false);
  expect(shownPhoto()).toBe('breakfast');
});

test('a photo of the door is used only when the user turns it on', async () => {
  const share = await openPage({ photos: [['door', HOME]] });
  expect(shownPhoto()).toBeUndefined();
  expect(share).toBeEnabled();
  expect(screen.getByText(/may show where you set out/)).toBeOnTheScreen();
  await turn('Use a photo', true);
  expect(shownPhoto()).toBe('door');
});
