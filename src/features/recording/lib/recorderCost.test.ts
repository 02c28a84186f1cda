import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { runInPocket } from '@tools/support/phone/pocketRun';
import { openJournal } from '@tools/support/testJournal';

test('a fix reads no more after 200 pauses than after one', async () => {
  async function bytesReadAfter(pauseCount) {
    const journal = await openJournal();
    await journal.at(START_TS).start();
    for (let fromS = 0; fromS < pauseCount * 30; fromS += 30) {
      await journal.deliver(walkEast(fromS, fromS + 20));
      await journal.recorder.pause();
      await journal.at(START_TS + (fromS + 30) * 1000).resume();
    }
    let bytes = 0;
    const { write } = journal.db;
    journal.db.write = (job) =>
      write((tx) =>
        job({
          ...tx,
          async all(sql, params) {
            const rows = await tx.all(sql, params);
            bytes += JSON.stringify(rows).length;
            return rows;
          },
        })
      );
    await journal.deliver([fixAt(pauseCount * 30 + 1, 0)]);
    return bytes;
  }
  expect(await bytesReadAfter(200)).toBeLessThan(2 * (await bytesReadAfter(1)));
});

test('ten hours at rest take a few transactions an hour', async () => {
  const journal = await openJournal();
  const write = jest.spyOn(journal.db, 'write');
  const night = Array.from({ length: 18_000 }, (_, step) => fixAt(step * 2, 0));
  await runInPocket(journal, night, { records: 'everyday' });
  expect(write.mock.calls.length).toBeLessThan(10 * 15);
});
