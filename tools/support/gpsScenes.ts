import { OPEN_SKY, type GpsScript } from './gpsScript';

export interface Scene {
  (script: GpsScript): void;
  /** How far off the distance may be, where that is more than usual. */
  allowedShare?: number;
}

const within = (allowedShare: number, scene: Scene): Scene =>
  Object.assign(scene, { allowedShare });

function repeat(count: number, act: (turn: number) => void): void {
  for (let turn = 0; turn < count; turn++) act(turn);
}

const standAstray = (s: GpsScript, leftM: number, seconds: number) =>
  s.astray(0, leftM, () => s.stand(seconds));
const silence = (s: GpsScript, seconds: number) =>
  s.unseen(() => s.stand(seconds));

/** Each has a size of its own, and must read as what was really walked. */
export const DRIFT_SCENES: Record<string, Scene> = {
  'a cached first fix': (s) => {
    standAstray(s, s.between(150, 3000), s.between(1, 3));
    silence(s, s.between(0, 25)).go(400, 0);
  },
  'an old place repeated until the GPS locks': within(0.2, (s) => {
    standAstray(s, s.between(150, 3000), s.between(10, 55));
    s.go(400, 0);
  }),
  'a wait at the start, and then a stray that walks along': (s) => {
    s.stand(s.between(12, 50));
    s.astray(0, s.between(150, 3000), () => s.go(s.between(2, 120), 0));
    s.go(400, 0);
  },
  'strays between two silences': (s) => {
    silence(s.go(300, 0), s.between(60, 240));
    standAstray(s, s.between(900, 4000), s.between(1, 8));
    silence(s, s.between(30, 120)).go(300, 0);
  },
  'a stray in a tunnel': (s) => {
    s.go(200, 0).unseen(() => s.go(150, 0));
    s.astray(s.between(-150, 150), s.between(220, 800), () => s.go(1.5, 0));
    s.unseen(() => s.go(150, 0)).go(200, 0);
  },
  'a stray at the mouth of a tunnel': (s) => {
    s.go(1000, 0, 15).unseen(() => s.go(1500, 0, 15));
    s.astray(0, s.between(200, 2000), () => s.go(15, 0, 15)).go(1000, 0, 15);
  },
  'a stray before Finish': (s) => {
    silence(s.go(450, 0), s.between(120, 1800));
    standAstray(s, s.between(150, 4000), s.between(1, 2));
  },
  'jumps in a shop': (s) => {
    s.go(300, 0);
    repeat(3, () =>
      standAstray(s.stand(70), s.between(60, 300), s.between(3, 40))
    );
    s.stand(30).go(300, 0);
  },
  'sideways skips': (s) => {
    repeat(5, () =>
      s.go(140, 0).astray(0, s.between(32, 90), () => s.go(s.between(1, 12), 0))
    );
    s.go(100, 0);
  },
  'a drive along another street': (s) => {
    const speedMps = s.between(8, 30);
    s.go(1500, 0, speedMps);
    s.astray(0, s.between(100, 400), () =>
      s.go(s.between(30, 900), 0, speedMps)
    );
    s.go(1500, 0, speedMps);
  },
  'a night with the position streets away for minutes': (s) => {
    s.everyS = 5;
    repeat(3, () =>
      standAstray(
        s.stand(s.between(30, 900)),
        s.between(150, 5000),
        s.between(20, 280)
      )
    );
    s.stand(300);
  },
  'a night with a rare fix, some of them a street away': (s) => {
    s.stand(200);
    repeat(6, () => {
      standAstray(silence(s, s.between(120, 600)), s.between(120, 400), 1);
      silence(s, s.between(120, 600)).stand(1);
    });
  },
  'a table indoors': within(0.12, (s) => {
    const accuracyM = s.between(10, 25);
    s.everyS = Math.round(s.between(1, 3));
    s.go(400, 0)
      .stand(s.between(600, 2400), {
        accuracyM,
        spreadM: Math.min(15, 0.8 * accuracyM),
        lastsS: s.between(10, 90),
      })
      .go(400, 0);
  }),
  'a table seen now and then': (s) => {
    const accuracyM = s.between(10, 25);
    s.go(500, 0).everyS = Math.round(s.between(5, 40));
    s.stand(1800, { accuracyM, spreadM: 0.6 * accuracyM, lastsS: 30 }).everyS =
      1;
    s.go(500, 0);
  },
  'standing in white noise': within(0.05, (s) => {
    s.go(400, 0).stand(600, {
      accuracyM: 10,
      spreadM: s.between(2, 6),
      lastsS: 0,
    });
  }),
};

/** Real movement that looks like drift. */
export const REAL_SCENES: Record<string, Scene> = {
  'a dead end': (s) => {
    const lengthM = s.between(30, 200);
    s.go(300, 0)
      .go(0, lengthM)
      .stand(s.between(0, 200))
      .go(0, -lengthM)
      .go(300, 0);
  },
  'a drop-off, seen every few seconds': within(0.1, (s) => {
    const [speedMps, lengthM] = [s.between(8, 18), s.between(150, 500)];
    s.everyS = Math.round(s.between(2, 10));
    s.go(1500, 0, speedMps).go(0, lengthM, speedMps).stand(s.between(10, 90));
    s.go(0, -lengthM, speedMps).go(1500, 0, speedMps);
  }),
  'a drive seen twice a minute': (s) => {
    s.everyS = 30;
    s.stand(120)
      .go(6000, 0, s.between(5, 30))
      .stand(60)
      .go(0, 6000, 15)
      .stand(60);
  },
  'an errand by subway': (s) => {
    const [rideM, walkM] = [s.between(1000, 6000), s.between(40, 200)];
    s.go(300, 0).unseen(() => s.go(0, rideM, 6));
    s.go(walkM, 0).stand(s.between(0, 200)).go(-walkM, 0);
    s.unseen(() => s.go(0, -rideM, 6)).go(300, 0);
  },
  'a station on a bend': (s) => {
    const bend = s.between(0.5, 2.2);
    s.go(300, 0)
      .unseen(() => s.go(1500, 0, 10))
      .stand(s.between(12, 40));
    s.unseen(() => s.go(1500 * Math.cos(bend), 1500 * Math.sin(bend), 10)).go(
      300,
      0
    );
  },
  'slow switchbacks': within(0.09, (s) => {
    const [legM, riseM, speedMps] = [
      s.between(18, 45),
      s.between(5, 10),
      s.between(0.35, 0.8),
    ];
    s.wander = { ...OPEN_SKY, accuracyM: 5 };
    repeat(24, (turn) => s.go(riseM, turn % 2 ? legM : -legM, speedMps));
  }),
  'slow switchbacks, with jitter': within(0.15, (s) => {
    const [legM, speedMps] = [s.between(18, 45), s.between(0.4, 0.8)];
    s.wander = { spreadM: s.between(0.5, 1.2), lastsS: 0, accuracyM: 5 };
    repeat(24, (turn) => s.go(8, turn % 2 ? legM : -legM, speedMps));
  }),
  'the rows of a market': (s) => {
    const rowM = s.between(30, 60);
    s.wander = { ...OPEN_SKY, accuracyM: 6 };
    repeat(12, (turn) => {
      repeat(2, () =>
        s.go(0, (turn % 2 ? rowM : -rowM) / 2, 0.8).stand(s.between(5, 45))
      );
      s.go(10, 0, 0.8);
    });
  },
  'laps of a small park': within(0.05, (s) => {
    const [sideM, speedMps] = [s.between(35, 100), s.between(1.2, 4)];
    repeat(8, () =>
      s
        .go(sideM, 0, speedMps)
        .go(0, 40, speedMps)
        .go(-sideM, 0, speedMps)
        .go(0, -40, speedMps)
    );
  }),
  'a start on a train': (s) => {
    const speedMps = s.between(15, 48);
    s.stand(1).unseen(() => s.go(speedMps * s.between(5, 40), 0, speedMps));
    s.go(3000, 0, speedMps);
  },
  'a finish just past a tunnel': (s) => {
    const speedMps = s.between(10, 30);
    s.go(2000, 0, speedMps).unseen(() =>
      s.go(s.between(500, 3000), 0, speedMps)
    );
    s.go(speedMps * s.between(1, 3), 0, speedMps);
  },
  'a traffic jam': (s) => {
    repeat(25, () => s.go(s.between(8, 30), 0, 2.5).stand(s.between(20, 100)));
  },
};
