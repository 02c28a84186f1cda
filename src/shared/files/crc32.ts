const POLYNOMIAL = 0xedb88320;

function shifted(value: number, bits: number): number {
  for (let bit = 0; bit < bits; bit++)
    value = (value >>> 1) ^ (value & 1 ? POLYNOMIAL : 0);
  return value;
}

/** What each 16-bit value becomes after this many shifts. The map is linear, so 16 values give the rest. */
function tableFor(bits: number): Int32Array {
  const table = new Int32Array(1 << 16);
  for (let top = 1; top < table.length; top <<= 1) {
    const topValue = shifted(top, bits);
    for (let rest = 0; rest < top; rest++)
      table[top + rest] = topValue ^ table[rest];
  }
  return table;
}

let tables: [low: Int32Array, high: Int32Array] | undefined;

/**
 * Zip's checksum, a little-endian word at a time. Without a JIT, fflate's
 * byte-by-byte one would take most of a backup's time.
 */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const [low, high] = (tables ??= [tableFor(32), tableFor(16)]);
  const { buffer, byteOffset } =
    bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const count = bytes.length >> 2;
  const words = new Int32Array(buffer, byteOffset, count);
  let crc = ~previous;
  for (let index = 0; index < count; index++) {
    crc ^= words[index];
    crc = low[crc & 0xffff] ^ high[crc >>> 16];
  }
  for (let index = count * 4; index < bytes.length; index++)
    crc = shifted(crc ^ bytes[index], 8);
  return ~crc;
}
