import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { IconButton } from '@/components/ui/Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

/** The part of a form that its fields need. */
export interface FormHandle<Typed extends FieldValues, Clean = FieldValues> {
  control: Control<Typed, unknown, Clean>;
  submit: () => void;
}

export interface BoundProps<Typed extends FieldValues, Clean> {
  form: FormHandle<Typed, Clean>;
  name: Path<Typed>;
  /** The field is part of the form only while it shows, and starts blank. */
  passing?: boolean;
}

export function useBoundField<Typed extends FieldValues, Clean>({ form, name, passing }: BoundProps<Typed, Clean>) {
  const blank = '' as PathValue<Typed, Path<Typed>>;
  return useController({
    control: form.control,
    name,
    ...(passing && { shouldUnregister: true, defaultValue: blank }),
  });
}

/** The keypad, icon and autofill for each kind of value. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  count: { inputMode: 'numeric' },
  amount: { inputMode: 'decimal', icon: 'cash-outline' },
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'email',
    icon: 'mail-outline',
  },
  password: {
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'current-password',
    icon: 'lock-closed-outline',
  },
} satisfies Record<string, Partial<InputProps>>;

type TextFieldProps<Typed extends FieldValues, Clean> = BoundProps<Typed, Clean> &
  FieldFrameProps &
  InputProps & {
    kind?: keyof typeof KINDS;
    /** Enter saves the form. */
    last?: boolean;
  };

export function TextField<Typed extends FieldValues, Clean>(props: TextFieldProps<Typed, Clean>) {
  const { form, name, passing, kind = 'text', last, hint, grow, error: givenError, ...input } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useBoundField({ form, name, passing });
  const [revealed, setRevealed] = useState(false);
  const error = givenError ?? fieldState.error?.message;
  const secret = kind === 'password' && {
    secureTextEntry: !revealed,
    trailing: (
      <IconButton
        label={revealed ? 'Hide what is typed' : 'Show what is typed'}
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        ink="secondary"
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <FieldFrame label={input.label} hint={hint} error={error} grow={grow}>
      <Input
        {...KINDS[kind]}
        {...secret}
        {...input}
        ref={ref}
        value={String(value ?? '')}
        onChangeText={onChange}
        onSubmitEditing={last ? form.submit : undefined}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
