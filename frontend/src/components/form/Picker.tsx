import { holdsWords, searchedText, searchKey, searchWords } from '@lotkeeper/core';
import { useMemo, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { field, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SearchBox } from './Input';
import { useBoundField, type BoundProps } from './TextField';

const SEARCH_FROM = 8;

export interface Option {
  value: string;
  label: string;
  detail?: string;
}

interface OptionsDialogProps {
  label: string;
  /** Undefined while they load. */
  options: Option[] | undefined;
  /** Says what to do where there are none. */
  emptyText?: string;
  /** Given where the server does the searching. */
  onSearch?: (text: string) => void;
  /** Drawn under the list, such as a button that adds what was searched for. */
  footer?: (search: string, close: () => void) => ReactNode;
  onChange: (value: string) => void;
}

/** The options that hold every typed word, with an exact label first. */
function useMatches(options: Option[] | undefined, search: string): Option[] {
  const searched = useMemo(() => options?.map(({ label, detail }) => searchedText([label, detail])) ?? [], [options]);
  const words = searchWords(search);
  const exactLabel = `${searchKey(search)}\n`;
  const where = (fits: (text: string) => boolean) => options?.filter((_, index) => fits(searched[index] ?? '')) ?? [];
  return [
    ...where((text) => text.startsWith(exactLabel)),
    ...where((text) => !text.startsWith(exactLabel) && holdsWords(text, words)),
  ];
}

function OptionsDialog(props: OptionsDialogProps & { onClose: () => void }) {
  const { label, options = [], emptyText, onSearch, footer, onChange, onClose } = props;
  const [search, setSearch] = useState('');
  const wanted = search.trim();
  const shown = useMatches(props.options, onSearch ? '' : wanted);
  const nothing = !props.options ? 'Loading…' : wanted ? 'Nothing matches' : emptyText;

  function searchFor(text: string) {
    setSearch(text);
    onSearch?.(text);
  }
  function choose(value: string) {
    onChange(value);
    onClose();
  }
  return (
    <Dialog holdsList title={label} onClose={onClose}>
      {(options.length >= SEARCH_FROM || search !== '' || footer) && (
        <SearchBox label="Search" value={search} onChangeText={searchFor} />
      )}
      <FlatList
        data={shown}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => (
          <MenuRow title={item.label} detail={item.detail} onPress={() => choose(item.value)} />
        )}
        ListEmptyComponent={<Text ink="secondary">{nothing}</Text>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
      {footer?.(wanted, onClose)}
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

/** Any control that opens a list to choose from. */
export function Chooser({ children, ...dialog }: OptionsDialogProps & { children: (open: () => void) => ReactNode }) {
  const [open, setOpen] = useState(false);
  function close() {
    setOpen(false);
    dialog.onSearch?.('');
  }
  return (
    <>
      {children(() => setOpen(true))}
      {open && <OptionsDialog {...dialog} onClose={close} />}
    </>
  );
}

export interface PickerProps extends OptionsDialogProps {
  value: string | undefined;
  /** For a choice that a search may have left out of `options`. */
  valueLabel?: string;
  icon?: IconName;
  invalid?: boolean;
}

export function Picker({ value, valueLabel, icon, invalid, ...dialog }: PickerProps) {
  const chosen = valueLabel ?? dialog.options?.find((option) => option.value === value)?.label;
  return (
    <Chooser {...dialog}>
      {(open) => (
        <Touchable
          aria-label={`${dialog.label}: ${chosen ?? 'choose'}`}
          onPress={open}
          style={[field.box, invalid && field.invalid]}
        >
          {icon && <Icon name={icon} />}
          <Text variant="input" ink={chosen ? 'text' : 'secondary'} style={layout.grow}>
            {chosen ?? 'Choose'}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
      )}
    </Chooser>
  );
}

type PickerFieldProps<Typed extends FieldValues, Clean> = BoundProps<Typed, Clean> &
  FieldFrameProps &
  Omit<PickerProps, 'value' | 'onChange'>;

export function PickerField<Typed extends FieldValues, Clean>(props: PickerFieldProps<Typed, Clean>) {
  const { form, name, passing, hint, ...picker } = props;
  const { field: bound, fieldState } = useBoundField({ form, name, passing });
  return (
    <FieldFrame label={picker.label} hint={hint} error={fieldState.error?.message}>
      <Picker {...picker} value={bound.value} onChange={bound.onChange} invalid={fieldState.invalid} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.tight } });
