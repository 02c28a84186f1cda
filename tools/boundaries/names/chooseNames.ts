import type { Contents } from './geoNames';
import { isAmong, type CheckedName } from './spelling';

/** What each source calls one subdivision. */
export interface Claims extends Contents {
  id: string;
  /** Natural Earth's, which often names the parent or a neighbour. */
  english: string;
  /** Natural Earth's too, mostly in the country's own language. */
  local: string;
  /** Of the GeoNames entry that Natural Earth links to. */
  linked: string;
  /** CLDR's for its ISO 3166-2 code. */
  coded?: string;
  mended?: string;
  /** Such as "County". */
  kind: string;
}

/** The first name that another source bears out, an English one before a local one. */
function likeliestName(claims: Claims): string {
  const { english, local, linked, coded, unit, towns, mended } = claims;
  if (mended) return mended;
  if (isAmong(english, [coded, unit, linked])) return english;
  if (coded && isAmong(coded, [unit, local, linked])) return coded;
  if (isAmong(english, [local]) && isAmong(english, towns)) return english;
  if (coded) return coded;
  return !english || isAmong(local, [unit, linked, ...towns]) ? local : english;
}

/** Namesakes take the first kind of name in which they all differ. */
function tellApart(family: readonly Claims[], names: string[]): string[] {
  return names.map((name, index) => {
    const namesakes = family.filter((_, other) => names[other] === name);
    const ways: ((claims: Claims) => string | undefined)[] = [
      () => name,
      ({ coded }) => coded,
      ({ local }) => local,
      ({ kind }) => kind && `${name} (${kind})`,
    ];
    const telling = ways.find(
      (way) =>
        new Set(namesakes.map(way).filter(Boolean)).size === namesakes.length
    );
    if (!telling)
      throw new Error(
        `Nothing tells ${namesakes.map(({ id }) => id).join(' from ')}, called ${name}. Mend a name.`
      );
    return telling(family[index])!;
  });
}

/**
 * Some shapes carry each other's names and codes, which only their towns show. A shape that is
 * merely drawn a little off also holds its neighbour's town, but that closes no ring.
 */
function undoSwaps(family: readonly Claims[], names: string[]): string[] {
  const holderOfOwnName = family.map(({ unit }, index) =>
    isAmong(names[index], [unit])
      ? index
      : names.findIndex((name) => isAmong(name, [unit]))
  );
  return names.map((name, index) => {
    let at = holderOfOwnName[index];
    for (let step = 0; step < names.length && at >= 0 && at !== index; step++)
      at = holderOfOwnName[at];
    return at === index ? names[holderOfOwnName[index]] : name;
  });
}

/** Names the subdivisions of one country. */
export function chooseNames(family: readonly Claims[]): CheckedName[] {
  const names = undoSwaps(family, tellApart(family, family.map(likeliestName)));
  return family.map((claims, index) => {
    const { id, english, local, linked, coded, unit, towns } = claims;
    const name = names[index];
    const sources = [[english, local], [coded], [linked, unit, ...towns]];
    return {
      id,
      name,
      isConfirmed: sources.filter((said) => isAmong(name, said)).length > 1,
    };
  });
}
