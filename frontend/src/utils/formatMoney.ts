import { toCents, type Cents, type Decimal } from '@lotkeeper/core';

export type MoneyFormat = (amount: Cents | Decimal) => string;

const formats = new Map<string, MoneyFormat>();

/** Two decimals in every currency, so that what is shown is never a rounding of what is charged. */
export function moneyFormat(currency: string): MoneyFormat {
  let format = formats.get(currency);
  if (!format) {
    const options = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 } as const;
    const numbers = new Intl.NumberFormat(undefined, options);
    format = (amount) => numbers.format((typeof amount === 'string' ? toCents(amount) : amount) / 100);
    formats.set(currency, format);
  }
  return format;
}
