// A document number has 12 characters, the limit of some accounting programs, and uses only those that DATEV allows.

const DIGIT_COUNT = 9;
/** No vowels, which form words and resemble 0 and 1, and neither M nor W, so that a number fits its column. */
const ALPHABET = '0123456789BCDFGHJKLNPQRSTVXYZ';
const MODULUS = BigInt(ALPHABET.length ** DIGIT_COUNT);

function parseUuid(uuid: string): bigint {
  return BigInt(`0x${uuid.replaceAll('-', '')}`);
}

function formatDigits(value: bigint): string {
  const digits = Number(value % MODULUS)
    .toString(ALPHABET.length)
    .padStart(DIGIT_COUNT, '0');
  return digits.replace(/./g, (digit) => ALPHABET.charAt(parseInt(digit, ALPHABET.length)));
}

/**
 * Derived from the trip's UUID, so every device prints the same number without a shared counter. The probability
 * that any two of 20,000 trips have the same number is about 1 in 70,000.
 */
export function getTripDocumentNumber(tripId: string): string {
  return `FB-${formatDigits(parseUuid(tripId))}`;
}

/** The same trips and total always give the same number, so an accounting tool can recognise a second upload. */
export function getReceiptNumber(tripIds: string[], totalCents: number): string {
  return `EB-${formatDigits(tripIds.reduce((sum, tripId) => sum + parseUuid(tripId), BigInt(totalCents)))}`;
}
