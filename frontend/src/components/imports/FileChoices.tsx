import { IMPORT_COLUMNS, rowLetters, type DateOrder, type ImportColumn } from '@lotkeeper/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DealerField } from '@/components/dealers/DealerField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Picker, type PickerProps } from '@/components/form/Picker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/utils/wording';
import type { ImportDraft } from './useImportDraft';

const COLUMN_NAMES: Record<ImportColumn, string> = {
  dealer: 'Dealer',
  arrival: 'Arrival',
  departure: 'Departure',
  lot: 'Lot',
  space: 'Space',
  vin: 'VIN',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  stockNumber: 'Stock number',
  description: 'Description',
};
const DATE_ORDERS: { value: DateOrder | undefined; label: string }[] = [
  { value: 'mdy', label: 'Month first: 12/31' },
  { value: 'dmy', label: 'Day first: 31/12' },
];
const NOT_USED = { value: '', label: 'Not used' };

export function Choice(picker: PickerProps) {
  return (
    <FieldFrame label={picker.label}>
      <Picker {...picker} />
    </FieldFrame>
  );
}

export function DateOrderChips({ draft: { choices, choose } }: { draft: ImportDraft }) {
  return (
    <Chips
      label="Date order"
      options={DATE_ORDERS}
      value={choices.dateOrder}
      onChange={(dateOrder) => choose({ dateOrder })}
    />
  );
}

/** The sheet and the columns that were found, each of which can be changed. */
export function FileChoices({ draft }: { draft: ImportDraft }) {
  const { choices, choose, findings, dealerForm, refusal } = draft;
  const { headings = [], sheets = [] } = findings;
  const columns = choices.columns ?? findings.columns ?? {};
  const [changing, setChanging] = useState(false);
  if (headings.length === 0 && sheets.length < 2) return null;

  const options = headings.map((heading, index) => {
    const place = `Column ${rowLetters(index + 1)}`;
    return { value: String(index), label: heading || place, detail: heading && place };
  });
  const optionOf = (column: ImportColumn) =>
    column === 'dealer' && choices.dealerId ? undefined : options[columns[column] ?? -1];
  const used = IMPORT_COLUMNS.filter(optionOf);
  const unused = options.filter((option) => !used.some((column) => optionOf(column) === option));

  function chooseColumn(column: ImportColumn, value: string) {
    if (column === 'dealer' && value) dealerForm.clear();
    setChanging(true);
    choose({ columns: { ...columns, [column]: value ? Number(value) : undefined } });
  }

  return (
    <Card title="Columns" testID="import-columns">
      {sheets.length > 1 && (
        <Choice
          label="Sheet"
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={choices.sheet ?? findings.sheet ?? undefined}
          onChange={(sheet) => choose({ sheet, columns: undefined, dateOrder: undefined })}
        />
      )}
      {changing || columns.arrival === undefined ? (
        <Row gap="gap" style={[layout.wrap, layout.top]}>
          {(options.length > 0 ? IMPORT_COLUMNS : []).map((column) => (
            <View key={column} style={styles.choice}>
              <Choice
                label={`${COLUMN_NAMES[column]} from`}
                options={[NOT_USED, ...options]}
                value={(optionOf(column) ?? NOT_USED).value}
                onChange={(value) => chooseColumn(column, value)}
              />
            </View>
          ))}
        </Row>
      ) : (
        <Row>
          <Text style={layout.grow}>
            {dotted(
              ...used.map((column) => {
                const [name, heading] = [COLUMN_NAMES[column], optionOf(column)?.label];
                return name === heading ? name : `${name} from “${heading}”`;
              }),
            )}
          </Text>
          <Button variant="text" label="Change" description="Change the columns" onPress={() => setChanging(true)} />
        </Row>
      )}
      {changing && columns.arrival !== undefined && (
        <Button variant="text" label="Done" onPress={() => setChanging(false)} />
      )}
      {unused.length > 0 && (
        <Text variant="caption" ink="secondary" numberOfLines={3}>
          Not used, and not stored: {dotted(...unused.map(({ label }) => label))}
        </Text>
      )}
      {!!choices.dealerId && <DealerField form={dealerForm} name="dealerId" />}
      {choices.dateOrder && refusal?.code !== 'date_order' && <DateOrderChips draft={draft} />}
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: 150 } });
