import { describeExplored } from './exploredText';

test.each([
  [0, 0, 'metric', '0% of this view explored'],
  [0.0034, 36_000, 'metric', '0.34% of this view explored'],
  [0.0001, 36_000, 'metric', '0.010% of this view explored'],
  [0.00009, 36_000, 'metric', '36,000 m² explored in this view'],
  [9.5e-9, 2_400_000, 'metric', '2.40 km² explored in this view'],
  [9.5e-9, 36_000, 'imperial', '8.90 acres explored in this view'],
  [1e-6, 2, 'metric', '100 m² explored in this view'],
])(
  'a share of %d and %d m², in %s units, read "%s"',
  (exploredShare, exploredM2, units, text) => {
    const { figure, caption } = describeExplored(
      { exploredShare, exploredM2 },
      { units, locale: 'en' }
    );
    expect(`${figure} ${caption}`).toBe(text);
  }
);
