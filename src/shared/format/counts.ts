import { formatNumber } from './measures';

/** "1 point", "1,204 points": for nouns whose plural adds an s. */
export function formatCount(
  count: number,
  noun: string,
  locale: string
): string {
  return `${formatNumber(count, locale)} ${noun}${count === 1 ? '' : 's'}`;
}
