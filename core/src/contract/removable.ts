import * as z from 'zod';
import { isBlank } from '../text';

/** A field that null or a blank takes away. Left out, it stays as it is. */
export function removable<Field extends z.ZodType>(field: Field) {
  const blankAsNull = (value: unknown) => (typeof value === 'string' && isBlank(value) ? null : value);
  return z.preprocess(blankAsNull, field.nullable()).optional() as unknown as z.ZodOptional<z.ZodNullable<Field>>;
}
