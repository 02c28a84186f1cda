import { readOpenTrip } from '@/entities/trip/lib/tripStore';

import { fixAt, START_TS } from './fixes';
import { openJournal } from './testJournal';

/** Carries on the file's trip for ever, printing the time of each batch that is saved. */
async function record(path: string): Promise<void> {
  const journal = await openJournal(path);
  const [{ ts }] = await journal.db.read((reader) =>
    reader.all<{ ts: number }>('SELECT lastReadTs AS ts FROM recorder_clock')
  );
  journal.clock.ts = Math.max(ts, START_TS);
  await journal.recorder.start();
  for (let batch = 1; ; batch += 1) {
    if ((await journal.db.read(readOpenTrip))?.state === 'paused')
      await journal.recorder.resume();
    const fromS = (journal.clock.ts - START_TS) / 1000;
    const times = Array.from(
      { length: 1 + (fromS % 7) },
      (_, step) => fromS + step + 1
    );
    // Loops that cross their own track, with a stray now and then.
    await journal.deliver(
      times.map((s) =>
        fixAt(
          s,
          900 * Math.sin(s / 70) + (s % 41 === 0 ? 2000 : 0),
          700 * Math.sin(s / 53)
        )
      )
    );
    console.log(journal.clock.ts);
    if (batch % 5 === 0) await journal.recorder.pause();
  }
}

void record(process.argv[2]);
