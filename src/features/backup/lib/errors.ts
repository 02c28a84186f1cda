export class WrongPassphraseError extends Error {
  constructor() {
    super('Incorrect passphrase');
  }
}

export class DamagedError extends Error {
  constructor(cause?: unknown) {
    super('The copy on the drive is damaged or incomplete.', { cause });
  }
}

export class NewerFormatError extends Error {
  constructor() {
    super(
      'This was saved by a newer version of the app. Update the app first.'
    );
  }
}

export class TripOpenError extends Error {
  constructor() {
    super('Finish your trip before you restore a backup.');
  }
}
