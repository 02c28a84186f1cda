import assert from 'node:assert/strict';

export function assertSameSet(
  subject: string,
  found: string[],
  expected: string[]
): void {
  const faults = [
    ...found.filter((x) => !expected.includes(x)).map((x) => `unexpected ${x}`),
    ...expected.filter((x) => !found.includes(x)).map((x) => `missing ${x}`),
  ];
  assert(faults.length === 0, `${subject}: ${[...new Set(faults)].join(', ')}`);
}
