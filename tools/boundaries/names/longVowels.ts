/** Words of place names that begin with o or u, by their kanji. */
const VOWEL_WORDS: Record<string, string> = {
  浦: 'ura',
  内: 'uchi',
  上: 'ue',
  海: 'umi',
  岡: 'oka',
  丘: 'oka',
  表: 'omote',
  尾: 'o',
  於: 'o',
};

/** "Chuuou" is Chuo. But Katsu-ura and Toyo-oka have two vowels that only meet, and keep both. */
export function shortenLongVowels(romaji: string, kanji: string): string {
  const lastWord =
    [...kanji]
      .map((character) => VOWEL_WORDS[character])
      .find((word) => word && romaji.endsWith(word)) ?? '';
  const rest = romaji.slice(0, romaji.length - lastWord.length);
  return rest.replace(/o[ou]|uu/g, ([vowel]) => vowel) + lastWord;
}
