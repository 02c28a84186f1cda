import { HOUR_MS } from './clock';
import { noticeSteps } from './noticeSteps';
import { createPageSteadyClock } from './pageSteadyClock';

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.document;
});

test('drift is no step however long it lasts, and a step is told once', async () => {
  const time = { wall: 0, steady: 0 };
  const clock = noticeSteps({ now: () => time.wall }, () => time.steady);
  const listener = jest.fn();
  clock.steps.subscribe(listener);
  for (let hour = 0; hour < 100; hour += 1) {
    time.wall += HOUR_MS + 100;
    time.steady += HOUR_MS;
    clock.now();
  }
  expect(clock.steps.totalMs()).toBe(0);
  time.wall -= HOUR_MS;
  clock.now();
  clock.now();
  await Promise.resolve();
  expect([clock.steps.totalMs(), listener.mock.calls.length]).toEqual([
    -HOUR_MS,
    1,
  ]);
});

test('in a browser, a sleep with the page hidden is time passing', () => {
  let wallTs = 0;
  let onVisibility;
  jest.spyOn(Date, 'now').mockImplementation(() => wallTs);
  jest.spyOn(performance, 'now').mockReturnValue(0);
  globalThis.document = {
    hidden: false,
    addEventListener: (_, listener) => (onVisibility = listener),
  };
  const steadyNowMs = createPageSteadyClock();
  for (const hidden of [true, false]) {
    document.hidden = hidden;
    onVisibility();
    wallTs += HOUR_MS;
  }
  expect(steadyNowMs()).toBe(HOUR_MS);
});
