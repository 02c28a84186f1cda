export interface CheckedName {
  id: string;
  name: string;
  /** Whether two sources give it. */
  isConfirmed: boolean;
}

/** Words that say what kind of unit a name is for, and those that join them to it. */
const KIND_WORDS = new Set(
  `atoll autonomous borough canton city county department district division governorate island
   islands krai metropolitan municipality oblast okrug parish prefecture province provincia region
   republic state territory voivodeship zone and de di of the`.split(/\s+/)
);

export const withoutAccents = (name: string): string =>
  name.normalize('NFD').replace(/\p{Mark}/gu, '');

/** What is left of a name without its kind of unit, and without what transcriptions disagree on. */
function stemOf(name: string): string {
  return withoutAccents(name)
    .toLowerCase()
    .replace(/\bsaint(e?)\b/g, 'st$1')
    .split(/[^a-z]+/)
    .filter((word) => !KIND_WORDS.has(word))
    .join('')
    .replaceAll('h', '')
    .replaceAll('y', 'i')
    .replace(/(.)\1+/g, '$1');
}

/** Whether any of the others is this name, however it is spelt. */
export function isAmong(
  name: string,
  others: readonly (string | undefined)[]
): boolean {
  const keyOf = (text: string) => stemOf(text) || text;
  return others.some((other) => other && keyOf(other) === keyOf(name));
}
