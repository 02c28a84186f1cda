import { seededRandom } from '@tools/bench/history/routes';

import { offsetBy } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import type { UpdateRate } from '@/shared/location/updateRates';
import { SECOND_MS } from '@/shared/time/clock';

const ROUGH_EVERY_MS = [15 * SECOND_MS, 45 * SECOND_MS] as const;
const ROUGH_ERROR_M = [30, 100] as const;
/** A reported accuracy is an estimate: the error is larger about one time in three. */
const CLAIMED_PER_ERROR = [0.7, 1.6] as const;
const BEST_ROUGH_ACCURACY_M = 31;
/** From switching the GPS on to its first fix. */
const WARM_UP_MS = 5 * SECOND_MS;

export interface FakeReceiver {
  /** Takes what the GPS would give at this moment, and gives the batch that is then due, if any. */
  sense(truth: Fix, request: UpdateRate & { isGpsOn: boolean }): Fix[];
  /** The process died. */
  forgetDeferred(): void;
}

/** A phone's positioning, and expo-location's deferring. With the GPS off, fixes are sparse and rough. */
export function createFakeReceiver(seed: number): FakeReceiver {
  const random = seededRandom(seed);
  const within = ([low, high]: readonly [number, number]) =>
    low + random() * (high - low);
  let deferred: Fix[] = [];
  let reportedTs = -Infinity;
  let sensedTs = -Infinity;
  let roughWaitMs = 0;
  let gpsOffTs = -Infinity;

  function roughly(truth: Fix): Fix {
    const errorM = within(ROUGH_ERROR_M);
    const bearingRad = within([0, 2 * Math.PI]);
    return {
      ...offsetBy(
        truth,
        errorM * Math.sin(bearingRad),
        errorM * Math.cos(bearingRad)
      ),
      ts: truth.ts,
      accuracyM: Math.max(
        errorM * within(CLAIMED_PER_ERROR),
        BEST_ROUGH_ACCURACY_M,
        truth.accuracyM ?? 0
      ),
      speedMps: null,
    };
  }

  return {
    sense(truth, { isGpsOn, everyMs, batchMs }) {
      if (!isGpsOn) gpsOffTs = truth.ts;
      else if (truth.ts - gpsOffTs < WARM_UP_MS) return [];
      if (truth.ts - sensedTs < Math.max(everyMs, isGpsOn ? 0 : roughWaitMs))
        return [];
      sensedTs = truth.ts;
      roughWaitMs = within(ROUGH_EVERY_MS);
      deferred.push(isGpsOn ? truth : roughly(truth));
      if (truth.ts - reportedTs < batchMs) return [];
      reportedTs = truth.ts;
      return deferred.splice(0);
    },
    forgetDeferred() {
      deferred = [];
      reportedTs = -Infinity;
    },
  };
}
