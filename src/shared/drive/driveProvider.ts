export interface DriveFile {
  key: string;
  sizeBytes: number;
}

/** The app's own flat folder on a drive. Calls fail with a `DriveError`. */
export interface DriveProvider {
  /** Replaces the file, which is never empty, and resolves only once the drive's own hash of it matches. */
  upload(key: string, bytes: Uint8Array, signal?: AbortSignal): Promise<void>;
  download(key: string, signal?: AbortSignal): Promise<Uint8Array>;
  list(signal?: AbortSignal): Promise<DriveFile[]>;
  /** The file need not exist. */
  delete(key: string, signal?: AbortSignal): Promise<void>;
}

/** A drive that the user can choose. Its credential is a refresh token, kept as a secret. */
export interface DriveChoice {
  id: string;
  name: string;
  /** Why this build cannot use it. */
  unavailable?: string;
  /** Null when the user backs out. */
  signIn(): Promise<string | null>;
  open(credential: string): DriveProvider;
}

const MESSAGES = {
  unreachable:
    'The drive cannot be reached. Check your connection and try again.',
  busy: 'The drive is busy. Try again in a while.',
  unconfirmed: 'The drive did not store the upload correctly. Try again.',
  full: 'Your drive is full. Free some space there and try again.',
  signedOut: 'The drive needs you to sign in again.',
  missing: 'A file is missing from the drive.',
  refused: 'The drive refused the request.',
};

export type DriveTrouble = keyof typeof MESSAGES;

export class DriveError extends Error {
  constructor(
    readonly trouble: DriveTrouble,
    detail?: string,
    readonly retryAfterMs = 0
  ) {
    super(detail ? `${MESSAGES[trouble]} (${detail})` : MESSAGES[trouble]);
  }
}

export function isTrouble(error: unknown, trouble: DriveTrouble): boolean {
  return error instanceof DriveError && error.trouble === trouble;
}

/** For the `catch` of a call about a file that need not exist. */
export function nullIfMissing(error: unknown): null {
  if (!isTrouble(error, 'missing')) throw error;
  return null;
}

export class CancelledError extends Error {
  constructor() {
    super('Cancelled.');
  }
}

/** React Native's signals lack `throwIfAborted`. */
export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Keys go into paths, queries and headers, so they hold nothing that needs escaping. */
export function checkedKey(key: string): string {
  if (!/^[a-z0-9][a-z0-9.-]{0,199}$/.test(key))
    throw new DriveError('refused', 'not a valid file name');
  return key;
}
