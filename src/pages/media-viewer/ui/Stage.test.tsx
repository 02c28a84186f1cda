import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { OriginalsContext } from '@/entities/media/model/OriginalsContext';
import { DatabaseContext } from '@/shared/db/DatabaseContext';
import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';

jest.mock('expo-image', () => ({ Image: 'Picture' }));
jest.mock('react-native-video', () => 'Player');

const phone = installPhotoPhone('ios');
const { useOriginal } = jest.requireActual(
  '@/features/media/model/useOriginal'
);
const { Stage } = jest.requireActual('./Stage');
afterAll(() => phone.dispose());

const OFFLOADED = {
  id: 7,
  kind: 'video',
  localUri: 'media/gone.mov',
  thumbUri: 'media/thumb.jpg',
  offloaded: 1,
};

function Shown() {
  return (
    <Stage item={OFFLOADED} label="Video" original={useOriginal(OFFLOADED)} />
  );
}

test('an offloaded item shows its thumbnail until the drive answers, and leaves no copy', async () => {
  phone.reset();
  const fetchOriginal = jest
    .fn(async (_, path) => phone.writeFile(`Caches/${path}`, 'original'))
    .mockRejectedValueOnce(new Error('Network request failed'));
  render(
    <DatabaseContext value={{}}>
      <OriginalsContext value={fetchOriginal}>
        <Shown />
      </OriginalsContext>
    </DatabaseContext>
  );

  await screen.findByText(
    'Original unavailable offline',
    {},
    { timeout: 30_000 }
  );
  expect(screen.getByLabelText('Video').props.source.uri).toMatch(
    /thumb\.jpg$/
  );
  expect(screen.UNSAFE_queryByType('Player')).toBeNull();

  fireEvent.press(screen.getByText('Try again'));
  const player = await waitFor(() => screen.UNSAFE_getByType('Player'), {
    timeout: 30_000,
  });
  const [itemId, path] = fetchOriginal.mock.lastCall;
  expect([itemId, path]).toEqual([
    7,
    expect.stringMatching(/^cache\/.*\.mov$/),
  ]);
  expect(player.props.source.uri).toContain(`Caches/${path}`);

  screen.unmount();
  await waitFor(() => expect(phone.filesIn('Caches')).toEqual([]), {
    timeout: 30_000,
  });
});
