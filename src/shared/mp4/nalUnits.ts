/** H.264 and HEVC frames are made of units, each after its length. */
export interface NalFormat {
  hevc: boolean;
  lengthBytes: number;
}

const AVC_SEI = 6;
const HEVC_SEI = [39, 40];
const USER_DATA = 5;

/** SEI units carry notes beside the picture. */
export function isSei(firstByte: number, { hevc }: NalFormat): boolean {
  return hevc
    ? HEVC_SEI.includes((firstByte >> 1) & 63)
    : (firstByte & 31) === AVC_SEI;
}

/**
 * Camcorders and dash cams write GPS into a maker's own notes. These are overwritten, and
 * those for HDR and timing stay. Zeros and escapes stay too, so no length changes.
 */
export function withoutUserData(
  unit: Uint8Array,
  { hevc }: NalFormat
): Uint8Array {
  const blanked = new Uint8Array(unit);
  let at = hevc ? 2 : 1;

  function nextIndex(): number {
    if (unit[at] === 3 && unit[at - 1] === 0 && unit[at - 2] === 0) at += 1;
    return at++;
  }
  function nextNumber(): number {
    for (let sum = 0; ; sum += 255) {
      const byte = unit[nextIndex()] ?? 0;
      if (byte !== 255) return sum + byte;
    }
  }

  while (at < unit.length - 1) {
    const type = nextNumber();
    for (let left = nextNumber(); left > 0 && at < unit.length; left--) {
      const index = nextIndex();
      if (type === USER_DATA && unit[index] > 0)
        blanked[index] = unit[index] > 3 ? 255 : 1;
    }
  }
  return blanked;
}
