import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { readSettings } from '@/entities/settings/lib/settings';
import { RecordingContext } from '@/features/recording/model/RecordingContext';
import { renderPage } from '@tools/support/media/renderPage';
import { openJournal } from '@tools/support/testJournal';

import { OnboardingPage } from './OnboardingPage';

async function press(label) {
  await screen.findByText(label);
  // Each step's buttons ignore the second tap of a double tap.
  await waitFor(
    () =>
      expect(
        screen.UNSAFE_queryAllByProps({ pointerEvents: 'box-only' })
      ).toHaveLength(0),
    { timeout: 5000 }
  );
  await fireEventAsync.press(screen.getByText(label));
}

/** Through the request for precise location, on a phone whose user gives these answers. */
async function begin(answers) {
  const { db } = await openJournal();
  const access = { grant: 'unasked', always: false };
  const service = {
    requestPrecise: async () => (access.grant = answers.grant),
    requestAlways: jest.fn(async () => (access.always = answers.always)),
  };
  const location = { readAccess: async () => access, openSettings() {} };
  await renderPage(
    db,
    <RecordingContext value={{ service, location }}>
      <OnboardingPage />
    </RecordingContext>
  );
  await press('Continue');
  await press('Allow location');
  const expectSaved = (onboarding) =>
    waitFor(async () =>
      expect(await db.read(readSettings)).toMatchObject({ onboarding })
    );
  return { service, expectSaved };
}

test.each([true, false])(
  '“Always” is explained before it is asked for, and the answer %s is saved',
  async (always) => {
    const { service, expectSaved } = await begin({ grant: 'precise', always });
    await screen.findByText(/uses more battery/);
    expect(service.requestAlways).not.toHaveBeenCalled();
    await press('Allow “Always”');
    await expectSaved({ grant: 'precise', always });
    expect(service.requestAlways).toHaveBeenCalledTimes(1);
  }
);

test('“Not now” ends onboarding without asking', async () => {
  const { service, expectSaved } = await begin({ grant: 'precise' });
  await screen.findByText('Clear fog every day?');
  await press('Not now');
  await expectSaved({ grant: 'precise', always: false });
  expect(service.requestAlways).not.toHaveBeenCalled();
});

test.each(['approximate', 'denied'])(
  'with location %s, “Always” is not offered',
  async (grant) => {
    const { expectSaved } = await begin({ grant });
    await expectSaved({ grant, always: false });
    expect(screen.queryByText('Clear fog every day?')).toBeNull();
  }
);
