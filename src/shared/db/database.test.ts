import { openJournal } from '@tools/support/testJournal';

test('only a write that asks for it goes unflushed', async () => {
  const { db } = await openJournal();
  const level = async (reader) =>
    (await reader.all('PRAGMA synchronous'))[0].synchronous;
  const unflushed = { urgent: true, flushes: false };
  expect([
    await db.write(level),
    await db.write(level, unflushed),
    await db.write(level, unflushed),
    await db.write(level),
    await db.write(level, unflushed),
    await db.maintain(level),
  ]).toEqual([2, 1, 1, 2, 1, 2]);
});
