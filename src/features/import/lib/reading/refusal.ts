const MEGABYTE = 1024 * 1024;
const MAX_FILE_MB = 50;
const MAX_ARCHIVE_GB = 4;
export const MAX_FILE_BYTES = MAX_FILE_MB * MEGABYTE;
/** Of track files, unzipped: over ten years of an hour's workout a day. */
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GB * 1024 * MEGABYTE;
export const MAX_ARCHIVE_ENTRIES = 100_000;
export const MAX_TRACKS = 100_000;
export const MAX_DEPTH = 1000;

export const LIMITS_TEXT = `Each track file may be up to ${MAX_FILE_MB}\u00a0MB, and a zip may hold ${MAX_ARCHIVE_GB}\u00a0GB of them.`;

const UNSUPPORTED = 'Unsupported file';
const NO_TRACKS = 'File has no tracks';
const IN_PARTS = 'Import it in smaller parts.';

const REASONS = {
  empty: [UNSUPPORTED, 'It is empty. Export or download it again.'],
  cutOff: [UNSUPPORTED, 'It is cut off. Export or download it again.'],
  damaged: [UNSUPPORTED, 'It is damaged. Export or download it again.'],
  otherFormat: [
    UNSUPPORTED,
    'It is in another format. Export the track as GPX or KML.',
  ],
  locked: [
    UNSUPPORTED,
    'It is zipped with a password or an unusual method. Unzip it first.',
  ],
  nested: [UNSUPPORTED, 'It is an archive inside an archive. Unzip it first.'],
  noTrackFiles: [UNSUPPORTED, 'The zip holds no GPX or KML file.'],
  onlyRoute: [
    NO_TRACKS,
    'It holds only a planned route. Export the recorded track instead.',
  ],
  onlyPlaces: [
    NO_TRACKS,
    'It holds only places or shapes. Export the recorded track instead.',
  ],
  onlyLink: [
    NO_TRACKS,
    'It only links to a map online. Export the map’s own data instead.',
  ],
  noPoints: [NO_TRACKS, 'It holds no usable points. Export it again.'],
  unreadable: [
    'Could not open the file',
    'Save it to this phone, and choose it again.',
  ],
  chosenTwice: ['Chosen twice', 'Another of these files has the same points.'],
  tooLarge: [
    `File is over the ${MAX_FILE_MB} MB limit`,
    'Export the tracks in smaller parts.',
  ],
  tooLargeUnzipped: [
    `File is over the ${MAX_FILE_MB} MB limit`,
    'A track file counts at its unzipped size. Export the tracks in smaller parts.',
  ],
  archiveTooLarge: [
    `Archive is over the ${MAX_ARCHIVE_GB} GB limit`,
    `Its track files count at their unzipped size. ${IN_PARTS}`,
  ],
  tooManyEntries: [
    `Archive is over the limit of ${MAX_ARCHIVE_ENTRIES.toLocaleString('en-US')} files`,
    IN_PARTS,
  ],
  tooManyTracks: [
    `File is over the limit of ${MAX_TRACKS.toLocaleString('en-US')} tracks`,
    IN_PARTS,
  ],
  tooDeep: [
    `File is nested over the limit of ${MAX_DEPTH} levels`,
    'Export it again with fewer folders inside each other.',
  ],
};

export type Reason = keyof typeof REASONS;

/** The file cannot be imported, as opposed to a failure of the phone. */
export class Refusal extends Error {
  /** Names the cause, and what to do. */
  readonly detail: string;

  constructor(readonly reason: Reason) {
    super(REASONS[reason][0]);
    this.detail = REASONS[reason][1];
  }

  /** The file is sound, but holds something else. */
  get hasNoTracks(): boolean {
    return this.message === NO_TRACKS;
  }
}
