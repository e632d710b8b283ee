import { Card, Line } from '../Card';
import { layout, Row } from '../Layout';
import { Text } from '../Text';
import { isWords, type TableProps } from './columns';

/** A row as a phone shows it. */
export function RowCard<Item>({ item, table }: { item: Item; table: Omit<TableProps<Item>, 'items' | 'label'> }) {
  const { columns, card, onOpen, rowTestID } = table;
  if (card) return card(item);
  const name = columns[0]?.cell(item);
  return (
    <Card testID={rowTestID} onPress={onOpen && (() => onOpen(item))}>
      {isWords(name) ? <Text variant="cardTitle">{name}</Text> : name}
      {columns.slice(1).map(({ title, cell, ink }) => {
        const value = cell(item);
        if (!value && value !== 0) return null;
        if (isWords(value)) return <Line key={title} label={title} value={String(value)} ink={ink?.(item)} />;
        return (
          <Row key={title} style={[layout.spread, layout.wrap]}>
            <Text>{title}</Text>
            {value}
          </Row>
        );
      })}
    </Card>
  );
}

export function TotalsCard<Item>({ columns }: Pick<TableProps<Item>, 'columns'>) {
  const summed = columns.slice(1).filter(({ total }) => total);
  if (summed.length === 0) return null;
  return (
    <Card title={columns[0]?.total ?? 'Total'} testID="table-total">
      {summed.map(({ title, total = '' }) => (
        <Line strong key={title} label={title} value={total} />
      ))}
    </Card>
  );
}
