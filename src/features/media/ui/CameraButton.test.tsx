import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useOpenQuestion } from '@/shared/ui/dialog';
import { START_TS } from '@tools/support/fixes';
import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';
import { renderPage } from '@tools/support/media/renderPage';
import { openJournal } from '@tools/support/testJournal';

const phone = installPhotoPhone('android');
const { CameraButton } = jest.requireActual('./CameraButton');
afterAll(() => phone.dispose());

async function takePhoto() {
  fireEvent.press(await screen.findByLabelText('Camera'));
  await waitFor(() => expect(useOpenQuestion.getState()?.title).toBe('Camera'));
  useOpenQuestion.getState().answer('photo');
}

test('a shot is kept when the picker fails after it was taken', async () => {
  phone.reset();
  phone.nowTs = START_TS + 1000;
  phone.shot = { name: 'long.mp4', bytes: 'film', failure: 'No space left' };
  const journal = await openJournal();
  const trip = { id: await journal.at(START_TS).start(), state: 'recording' };
  await renderPage(journal.db, <CameraButton trip={trip} />);
  await takePhoto();
  await screen.findByLabelText('1 video saved');
  await waitFor(() => expect(screen.getByLabelText('Camera')).not.toBeBusy());
  expect(useOpenQuestion.getState()).toBeNull();
});

test('when Android drops the screens behind the camera, the shot is kept, and the stuck camera explained', async () => {
  phone.reset();
  phone.nowTs = START_TS + 1000;
  phone.shot = {
    name: 'shot.jpeg',
    bytes: '{"width":4,"height":3}',
    losesActivity: true,
  };
  const journal = await openJournal();
  const trip = { id: await journal.at(START_TS).start(), state: 'recording' };
  await renderPage(journal.db, <CameraButton trip={trip} />);
  await takePhoto();
  await waitFor(() => expect(phone.shot).toBeNull());
  await screen.unmountAsync();

  await renderPage(journal.db, <CameraButton trip={trip} />);
  await screen.findByLabelText('1 photo saved');
  expect(phone.filesIn('DCIM')).toHaveLength(1);

  await takePhoto();
  await waitFor(() =>
    expect(useOpenQuestion.getState()?.detail).toMatch(/phone’s own camera/)
  );
});
