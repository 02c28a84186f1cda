const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_DEPTH = 1000;

const REASONS = {
  noTracks: [
    'File has no tracks',
    'Waypoints, planned routes and shapes do not clear fog. Export the recorded track instead.',
  ],
  unsupported: [
    'Unsupported file',
    'Choose a complete GPX, KML or KMZ file. If this is one, export it again.',
  ],
  tooLarge: [
    `File is over the ${MAX_FILE_MB} MB limit`,
    'A KMZ counts at its unzipped size. Export the tracks in smaller parts.',
  ],
  tooDeep: [
    `File is nested over the limit of ${MAX_DEPTH} levels`,
    'Export it again with fewer folders inside each other.',
  ],
};

/** The file cannot be imported, as opposed to a failure of the phone. */
export class Refusal extends Error {
  readonly advice: string;

  constructor(reason: keyof typeof REASONS) {
    super(REASONS[reason][0]);
    this.advice = REASONS[reason][1];
  }
}
