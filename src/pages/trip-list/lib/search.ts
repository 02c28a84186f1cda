import { readVisits } from '@/entities/region/lib/visitStore';
import { endOf, startOf, type Trip } from '@/entities/trip/lib/trip';
import { titleOf, type Titled } from '@/entities/trip/lib/tripTitle';
import type { SqlReader } from '@/shared/db/sql';
import {
  formatMoment,
  wallClock,
  type LocalMoment,
} from '@/shared/format/dates';
import type { Formats } from '@/shared/format/measures';

export type Listed = Titled & Pick<Trip, 'id' | 'distanceM'>;

export interface SearchEntry {
  trip: Listed;
  /** All that finds the trip, folded. */
  text: string;
}

/** Accents, Hebrew and Arabic vowel signs, and the selector that colours an emoji. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0655\ufe0f]/g;
/** Letters that no normal form takes apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g'
);
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** Takes out the differences that nobody minds when typing: case, accents, width and kind of kana. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA)
    );
}

/** Every finished trip, newest first, without its route. */
export function readListed(reader: SqlReader): Promise<Listed[]> {
  return reader.all(
    `SELECT id, title, placeName, placeIsAway, startTs, startUtcOffsetMin, endTs, endUtcOffsetMin, distanceM
     FROM trips WHERE state = 'finished' ORDER BY startTs DESC, id DESC`
  );
}

/** By trip, the names of all the regions that it passed through, up to their countries. */
export async function readPlaceNames(
  reader: SqlReader
): Promise<Record<number, string>> {
  const regions = new Map(
    (await readVisits(reader)).map((region) => [region.id, region])
  );
  const passed = await reader.all<{ tripId: number; regionId: string }>(
    'SELECT DISTINCT tripId, regionId FROM region_passes WHERE tripId IS NOT NULL'
  );
  const names: Record<number, string> = {};
  for (const { tripId, regionId } of passed)
    for (
      let region = regions.get(regionId);
      region;
      region = regions.get(region.parentId ?? '')
    )
      names[tripId] = `${names[tripId] ?? ''} ${region.name}`;
  return names;
}

export function buildIndex(
  trips: Listed[],
  placeNames: Record<number, string>,
  formats: Formats
): SearchEntry[] {
  const monthTexts = new Map<number, string>();
  function monthText(moment: LocalMoment): string {
    const wall = wallClock(moment);
    const key = wall.getUTCFullYear() * 12 + wall.getUTCMonth();
    // The app's own words are English, so an English month works under any locale.
    if (!monthTexts.has(key))
      monthTexts.set(
        key,
        [formats, { ...formats, locale: 'en' }]
          .map((each) => formatMoment(moment, 'month', each))
          .join(' ')
      );
    return monthTexts.get(key)!;
  }
  return trips.map((trip) => ({
    trip,
    text: fold(
      `${titleOf(trip)} ${placeNames[trip.id] ?? ''} ${monthText(startOf(trip))} ${monthText(endOf(trip))}`
    ),
  }));
}

/** The trips that have every word of the query somewhere. */
export function findTrips(index: SearchEntry[], query: string): Listed[] {
  const words = fold(query).split(/[\s,、]+/);
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ trip }) => trip);
}
