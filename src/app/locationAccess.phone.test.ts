import { createAppOnPhone, settle } from '@tools/support/phone/appOnPhone';

import { troublesOf } from '@/features/recording/lib/troubles';

describe.each(['ios', 'android'])('on %s', (os) => {
  let app;
  let phone;
  let service;
  let status;

  async function openWith(access) {
    Object.assign(phone.access, access);
    app.launch('active');
    ({ service, status } = await app.open());
  }

  async function moveTo(state) {
    phone.moveTo(state);
    await settle();
  }

  async function countRecorded(stepCount) {
    const before = await app.select('SELECT id FROM points');
    await phone.deliver(app.walk(stepCount));
    return (await app.select('SELECT id FROM points')).length - before.length;
  }

  const tripTroubles = () =>
    troublesOf(status.getState(), { trip: true, everyday: false });

  beforeEach(() => {
    app = createAppOnPhone(os);
    phone = app.phone;
  });
  afterEach(() => app.dispose());

  test('opening the app asks for nothing, and Start asks once', async () => {
    await openWith({ grant: 'unasked', always: false });
    expect(phone.promptCount).toBe(0);
    expect(phone.task).toBeNull();
    await service.startTrip();
    expect(phone.promptCount).toBe(1);
    expect(await countRecorded(3)).toBe(3);
  });

  test.each(['denied', 'approximate'])(
    'answering "%s" starts neither a trip nor always-on',
    async (grant) => {
      phone.answers.grant = grant;
      await openWith({ grant: 'unasked', always: false });
      expect(await service.startTrip()).toBeNull();
      await service.setEveryday('on');
      expect(phone.task).toBeNull();
      expect(await app.select('SELECT id FROM trips')).toEqual([]);
      expect(tripTroubles()).toEqual([grant]);
    }
  );

  test('with "while using", a trip records in the background', async () => {
    await openWith({ always: false });
    await service.startTrip();
    await moveTo('background');
    expect(await countRecorded(3)).toBe(3);
  });

  test('with "while using", always-on records only with the app open', async () => {
    await openWith({ always: false });
    await service.setEveryday('on');
    expect(await countRecorded(3)).toBe(3);
    await moveTo('background');
    expect(phone.task).toBeNull();
    const whileAway = app.walk(3);
    app.wait(1);
    await moveTo('active');
    await phone.deliver(whileAway);
    expect(await app.select('SELECT id FROM points')).toHaveLength(3);
    expect(await countRecorded(3)).toBe(3);
  });

  test('with "always", always-on records in the background until it is off', async () => {
    await openWith({ always: true });
    await service.setEveryday('on');
    await moveTo('background');
    expect(await countRecorded(3)).toBe(3);
    await moveTo('active');
    await service.setEveryday('off');
    expect(phone.task).toBeNull();
  });

  test.each(['denied', 'approximate', 'unasked'])(
    'a grant that becomes "%s" in mid-trip is shown, and the trip outlasts it',
    async (grant) => {
      await openWith({});
      await service.startTrip();
      for (const nextGrant of [grant, 'precise']) {
        await moveTo('background');
        phone.access.grant = nextGrant;
        await moveTo('active');
        expect(tripTroubles()).toEqual(nextGrant === grant ? [grant] : []);
      }
      expect(await countRecorded(3)).toBe(3);
    }
  );

  test('location switched off in mid-trip is named as that', async () => {
    await openWith({});
    await service.startTrip();
    phone.switchLocation(false);
    await settle();
    expect(tripTroubles()).toEqual(['services-off']);
  });

  test('a trip records once location is switched back on', async () => {
    await openWith({});
    await service.startTrip();
    await service.pauseTrip();
    phone.switchLocation(false);
    await service.resumeTrip();
    phone.switchLocation(true);
    await settle();
    expect(await countRecorded(3)).toBe(3);
    expect(tripTroubles()).toEqual([]);
  });
});
