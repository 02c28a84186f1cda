/* global jest, expect, beforeAll, afterAll, beforeEach, afterEach */
import { readTrip } from '@/entities/trip/lib/tripStore';
import { walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { installPhotoPhone } from './fakePhotoPhone';
import { PLACE_TEXT } from './makeVideo';

export const photo = (note = '') =>
  JSON.stringify({ width: 3024, height: 4032, gps: PLACE_TEXT, note });

/** Hands each test of a group an emptied phone with one finished trip, and checks that it leaves nothing open. */
export function withPhotoTrip(os, onReady) {
  let phone, createDeviceKit;

  beforeAll(() => {
    jest.resetModules();
    phone = installPhotoPhone(os);
    ({ createDeviceKit } = jest.requireActual(
      '@/features/media/model/useMediaKit'
    ));
  });
  afterAll(() => phone.dispose());

  beforeEach(async () => {
    phone.reset();
    const journal = await openJournal();
    journal.clock.offsetMin = 120;
    const kit = createDeviceKit(journal.db);
    const tripId = await journal.recordTrip(walkEast(0, 120));
    const trip = await kit.db.read((reader) => readTrip(reader, tripId));
    onReady({ phone, journal, kit, trip });
  });
  afterEach(() => {
    jest.useRealTimers();
    expect([phone.disk.openCount, phone.bitmapCount]).toEqual([0, 0]);
  });
}
