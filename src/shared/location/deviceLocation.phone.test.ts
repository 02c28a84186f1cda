import { createFakePhone } from '@tools/support/phone/fakePhone';

import { systemClock } from '@/shared/time/clock';

const FIX = { ts: 5000, lat: 48.1, lon: 11.5, accuracyM: 8, speedMps: 1.4 };

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

describe.each(['ios', 'android'])('on %s', (os) => {
  let phone;
  let source;

  function launch(state) {
    phone.launch(state);
    source = jest
      .requireActual('./deviceLocation')
      .createDeviceLocation(systemClock);
  }

  beforeEach(() => {
    phone = createFakePhone(os);
    launch('active');
  });

  test('both modes share one task, with the options that keep fixes coming', async () => {
    await source.start('trip');
    const trip = phone.task;
    await source.start('everyday');
    const everyday = phone.task;

    expect(everyday.name).toBe(trip.name);
    expect(trip.options).toMatchObject({
      accuracy: 5,
      timeInterval: 1000,
      showsBackgroundLocationIndicator: true,
    });
    expect(trip.options.deferredUpdatesInterval).toBe(10_000);
    expect(everyday.options).toMatchObject({
      accuracy: 4,
      timeInterval: 2000,
      showsBackgroundLocationIndicator: false,
    });
    expect(everyday.options.deferredUpdatesInterval).toBeLessThanOrEqual(
      30_000
    );
    for (const { options } of [trip, everyday]) {
      expect(options.pausesUpdatesAutomatically).toBe(false);
      expect(options.foregroundService.killServiceOnDestroy).toBe(false);
      expect(options.distanceInterval).toBe(os === 'android' ? 0 : undefined);
    }
  });

  test('fixes have whole milliseconds, and null for an unknown speed', async () => {
    const listener = jest.fn(async () => {});
    const batch = [FIX, { ...FIX, ts: 6000, speedMps: null }];
    source.listen(listener);
    await source.start('trip');
    await phone.deliver(batch);
    expect(listener.mock.calls).toEqual([[batch]]);
  });

  test('batches that wake the app wait for the listener, and the task for them', async () => {
    await source.start('trip');
    launch('background');
    const finished = jest.fn();
    const jobs = [1, 2].map((ts) =>
      phone.deliver([{ ...FIX, ts }]).then(finished)
    );
    await nextTurn();

    const heard = [];
    let finishStoring;
    const stored = new Promise((resolve) => (finishStoring = resolve));
    source.listen(([fix]) => {
      heard.push(fix.ts);
      return stored;
    });
    await nextTurn();
    expect(heard).toEqual([1, 2]);
    expect(finished).not.toHaveBeenCalled();

    finishStoring();
    await Promise.all(jobs);
    expect(phone.task).not.toBeNull();
  });

  test('an error with no locations reaches no one and stops nothing', async () => {
    const listener = jest.fn(async () => {});
    const logged = jest.spyOn(console, 'error');
    source.listen(listener);
    await source.start('trip');
    await phone.deliverError('The location is unknown.');
    await phone.deliver([FIX]);
    expect(listener.mock.calls).toEqual([[[FIX]]]);
    expect(logged).not.toHaveBeenCalled();
  });

  test('a start while location is off fails, and spares the running updates', async () => {
    const listener = jest.fn(async () => {});
    source.listen(listener);
    await source.start('trip');
    phone.access.servicesOn = false;
    await expect(source.start('trip')).rejects.toThrow('switched off');
    phone.access.servicesOn = true;
    await phone.deliver([FIX]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stopping is harmless when repeated, and works after a relaunch', async () => {
    await source.start('trip');
    launch('background');
    await source.stop();
    await source.stop();
    expect(phone.task).toBeNull();
  });

  test.each([
    { grant: 'unasked', always: false, servicesOn: true },
    { grant: 'denied', always: false, servicesOn: true },
    { grant: 'approximate', always: true, servicesOn: true },
    { grant: 'precise', always: false, servicesOn: true },
    { grant: 'precise', always: true, servicesOn: true },
    { grant: 'denied', always: false, servicesOn: false },
  ])('reads %j without a prompt', async (access) => {
    phone.access = { ...access };
    expect(await source.readAccess()).toEqual(access);
    expect(phone.promptCount).toBe(0);
  });

  test('asks for precise location, then for always', async () => {
    phone.access = { grant: 'unasked', always: false, servicesOn: true };
    await source.requestPrecise();
    expect(await source.readAccess()).toMatchObject({
      grant: 'precise',
      always: false,
    });
    await source.requestAlways();
    expect((await source.readAccess()).always).toBe(true);
  });

  test('locates where it can, and otherwise gives null without a prompt', async () => {
    expect(await source.locate()).toBeNull();
    phone.lastKnown = FIX;
    expect(await source.locate()).toEqual({ lat: FIX.lat, lon: FIX.lon });
    phone.access.grant = 'unasked';
    expect(await source.locate()).toBeNull();
    expect(phone.promptCount).toBe(0);
  });
});
