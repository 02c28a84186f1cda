import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import { START_TS, walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';
import { readTrace } from '@tools/trace/readTrace';

import { discardUnfinishedDemo, startDemoTrip } from './demoTrip';

async function inMidDemo() {
  const journal = await openJournal();
  await startDemoTrip(journal.db, () => journal.at(START_TS).start());
  await journal.deliver(walkEast(0, 1500));
  return journal;
}

test('an unfinished demo leaves no trip, point or fog', async () => {
  const { db } = await inMidDemo();
  await discardUnfinishedDemo(db);
  expect(await db.read(readOpenTrip)).toBeNull();
  expect(await db.read(readTrace)).toMatchObject({
    trips: [],
    points: [],
    cells: [],
  });
});

test('a finished demo stays, and so does the real trip after it', async () => {
  const journal = await inMidDemo();
  const { db } = journal;
  await journal.recorder.finish();
  await journal.recorder.start();
  await discardUnfinishedDemo(db);
  expect((await db.read(readTrace)).trips).toMatchObject([
    { title: 'Demo walk', isDemo: 1 },
  ]);
  expect(await db.read(readOpenTrip)).toMatchObject({ title: null, isDemo: 0 });
});
