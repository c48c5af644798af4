// The core's Alphabet.kt and PackedArray.kt decode these encodings.
const SYMBOLS = " 'abcdefghijklmnopqrstuvwxyz";
const COST_STEPS_PER_NAT = 8;
const HEADER_BYTE_COUNT = 8;
// The decoder loads 64 bits from the byte in which a value starts.
const PADDING_BYTE_COUNT = 8;
const MAX_BIT_WIDTH = 31;

export const SYMBOL_COUNT = SYMBOLS.length;
export const BOUNDARY_SYMBOL = 0;

export function encodeSymbol(character: string): number {
  return SYMBOLS.indexOf(character);
}

/** Quantizes the negative natural logarithm of `probability`. */
export function encodeCost(probability: number): number {
  return Math.round(-Math.log(probability) * COST_STEPS_PER_NAT);
}

function packArray(values: readonly number[]): Buffer {
  const invalidValue = values.find((value) => !Number.isInteger(value) || value < 0 || value >= 2 ** MAX_BIT_WIDTH);
  if (invalidValue !== undefined) {
    throw new Error(`values must be unsigned ${MAX_BIT_WIDTH}-bit integers, got ${invalidValue}`);
  }
  const bitWidth = 32 - Math.clz32(values.reduce((bits, value) => bits | value, 0));
  const buffer = Buffer.alloc(HEADER_BYTE_COUNT + ((values.length * bitWidth) >>> 3) + PADDING_BYTE_COUNT);
  buffer.writeInt32LE(values.length, 0);
  buffer.writeInt32LE(bitWidth, 4);
  values.forEach((value, index) => {
    const bitOffset = index * bitWidth;
    const byteOffset = HEADER_BYTE_COUNT + (bitOffset >>> 3);
    buffer.writeBigUInt64LE(buffer.readBigUInt64LE(byteOffset) | (BigInt(value) << BigInt(bitOffset & 7)), byteOffset);
  });
  return buffer;
}

/** Concatenates `arrays`, each with the smallest bit width that holds its values. */
export function packArrays(arrays: readonly (readonly number[])[]): Buffer {
  return Buffer.concat(arrays.map(packArray));
}
