import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { START_TS, walkEast } from '@tools/support/fixes';
import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';
import { renderPage } from '@tools/support/media/renderPage';
import { openJournal } from '@tools/support/testJournal';

jest.mock('expo-image', () => ({ Image: 'Picture' }));

const phone = installPhotoPhone('ios');
const { MediaPickerPage } = jest.requireActual('./MediaPickerPage');
beforeEach(() => phone.reset());
afterAll(() => phone.dispose());

async function openPicker(access) {
  phone.access = access;
  phone.addAsset('a.jpg', '', START_TS);
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 20));
  await renderPage(
    journal.db,
    <MediaPickerPage route={{ params: { tripId } }} navigation={{}} />
  );
}

test('the library is left alone until the user allows it', async () => {
  await openPicker('unasked');
  const allow = await screen.findByText('Allow access to photos');
  expect([phone.access, phone.scanCount]).toEqual(['unasked', 0]);
  expect(screen.queryByText('Add to trip')).toBeNull();
  fireEvent.press(allow);
  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByText('Add to trip')).toBeVisible();
  expect(screen.queryByText('Select more')).toBeNull();
});

test('a refusal leads to Settings, and the photos show on coming back', async () => {
  phone.answer = 'refused';
  await openPicker('unasked');
  fireEvent.press(await screen.findByText('Allow access to photos'));
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  act(() => focusManager.setFocused(false));
  phone.access = 'all';
  act(() => focusManager.setFocused(true));
  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('limited access says so, and shows what is selected later', async () => {
  let closeSystemPicker;
  phone.selectMore = () =>
    new Promise((resolve) => (closeSystemPicker = resolve));
  await openPicker('limited');
  fireEvent.press(await screen.findByText('Select more'));
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);

  phone.addAsset('b.mp4', '', START_TS, { duration: 3000 });
  await act(async () => closeSystemPicker());
  expect(await screen.findByLabelText(/^0:03 Video/)).not.toBeChecked();
});
