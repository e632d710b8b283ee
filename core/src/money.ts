/** Whole cents: the only form that arithmetic is done on. */
export type Cents = number;

/** An amount as the API carries it, with exactly two decimals: "45.00". */
export type Decimal = `${number}.${number}`;

export function toDecimal(cents: Cents): Decimal {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}` as Decimal;
}

export function toCents(amount: Decimal): Cents {
  return Number(amount.replace('.', ''));
}

export type TypedAmount = { cents: Cents } | { problem: string };

const CURRENCY_MARK = /^[A-Z]{0,2}[$€£¥₹₩₺₽₪₫฿₱]|[$€£¥₹₩₺₽₪₫฿₱]$/g;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Reads an amount as people type it, and never guesses where it could mean two things. */
export function readTypedAmount(typed: string): TypedAmount {
  const text = typed.normalize('NFKC').replace('’', "'").trim().replace(CURRENCY_MARK, '').trim();
  if (text === '') return { problem: 'Enter an amount' };
  if (/^[-−]/.test(text)) return { problem: 'An amount cannot be negative' };

  const [, whole, rest] = THOUSANDS_OR_DECIMALS.exec(text) ?? [];
  if (whole && rest) {
    const asDecimal = rest.endsWith('0') ? Number(`${whole}.${rest}`) : 'at most two decimals';
    return { problem: `${text} can be read two ways. Type ${whole}${rest} or ${asDecimal}` };
  }

  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  const units = (plain ?? grouped)?.[1]?.replace(/\D/g, '') ?? '';
  const decimals = (plain ? plain[2] : grouped?.[3]) ?? '';
  if (units + decimals === '') return { problem: 'Use digits only, like 45.00' };
  if (decimals.length > 2) return { problem: 'Use at most two decimals' };
  return { cents: Number(units + decimals.padEnd(2, '0')) };
}
