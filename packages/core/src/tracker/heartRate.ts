const [IS_16_BIT, CONTACT_BITS, NO_CONTACT] = [0b1, 0b110, 0b100];
const HIGHEST_RATE = 300;

/** Reads a Heart Rate Measurement (Bluetooth 0x2A37). Null where the strap has no reading. */
export function readHeartRate([flags = 0, low, high]: Uint8Array): number | null {
  const upper = flags & IS_16_BIT ? high : 0;
  if (low === undefined || upper === undefined || (flags & CONTACT_BITS) === NO_CONTACT)
    return null;
  const rate = low + upper * 256;
  return rate > 0 && rate <= HIGHEST_RATE ? rate : null;
}
