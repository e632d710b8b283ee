import { LIMITS } from '@lotkeeper/core';
import type { FieldValues } from 'react-hook-form';
import { TextField, type BoundProps } from '@/components/form/TextField';

export function NewPasswordField<Typed extends FieldValues, Clean>(bound: BoundProps<Typed, Clean>) {
  const hint = `At least ${LIMITS.passwordMin} characters`;
  return <TextField {...bound} kind="password" autoComplete="new-password" label="New password" hint={hint} last />;
}
