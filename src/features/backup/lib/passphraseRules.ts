export const SHORTEST_PASSPHRASE = 8;

export interface PassphraseFaults {
  passphrase?: string;
  repeated?: string;
}

export function checkNewPassphrase(
  passphrase: string,
  repeated: string
): PassphraseFaults | null {
  if ([...passphrase].length < SHORTEST_PASSPHRASE)
    return { passphrase: `Use at least ${SHORTEST_PASSPHRASE} characters.` };
  return passphrase === repeated
    ? null
    : { repeated: 'The two passphrases differ.' };
}
