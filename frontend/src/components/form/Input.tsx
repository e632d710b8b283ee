import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/theme';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { field } from './FieldFrame';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
  /** A bottom sheet needs its own kind of input to follow the keyboard. */
  Control?: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, invalid, trailing, Control = TextInput, ...props }: InputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
      {icon && <Icon name={icon} />}
      <Control
        aria-label={label}
        placeholderTextColor={colors.secondary}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[field.input, props.multiline && field.multiline, layout.unringed]}
      />
      {trailing}
    </View>
  );
}

export function SearchBox(props: Pick<InputProps, 'label' | 'value' | 'onChangeText'>) {
  return (
    <Input
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      maxLength={100}
      {...props}
    />
  );
}
