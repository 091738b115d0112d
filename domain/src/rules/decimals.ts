const DECIMAL = /^([+\-−]?)(\d*)(?:[.,](\d*))?$/;

/** Reads a typed number, with a sign and a decimal point or comma, as "-9.50". Null if it is anything else. */
export function readDecimal(typed: string): string | null {
  const [, sign, whole, fraction] = DECIMAL.exec(typed.trim()) ?? [];
  if (!whole && !fraction) return null;
  return `${sign && sign !== '+' ? '-' : ''}${whole || '0'}${fraction ? `.${fraction}` : ''}`;
}

function digitsAndExponent(decimal: string): [bigint, number] {
  const [mantissa = '', exponent = '0'] = decimal.split('e');
  const [whole = '', fraction = ''] = mantissa.split('.');
  return [BigInt(whole + fraction), Number(exponent) - fraction.length];
}

/** A float can round a long reading onto its bound, so a tie is settled digit for digit. */
export function compareDecimal(reading: string, bound: number): number {
  if (Number(reading) !== bound) return Math.sign(Number(reading) - bound);
  const [a, aExponent] = digitsAndExponent(reading);
  const [b, bExponent] = digitsAndExponent(String(bound));
  const scale = (exponent: number): bigint =>
    BigInt(`1${'0'.repeat(exponent - Math.min(aExponent, bExponent))}`);
  return Math.sign(Number(a * scale(aExponent) - b * scale(bExponent)));
}
