import { ROW_STATUSES, type Import } from '@lotkeeper/core';
import { SaveFileButton } from '@/components/files/SaveFileButton';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { files } from '@/services/files';
import { ROW_MARKINGS } from './wording';

export function CountsCard({ plan: { counts, badRowsCsv } }: { plan: Import }) {
  const notes = [
    'Only new rows are imported.',
    counts.known > 0 && 'The lot has the known ones already.',
    counts.left > 0 && 'A car that has left comes in only if it left after the billed-through day.',
    counts.bad > 0 && 'The list below starts with the bad rows, and says why.',
  ];
  return (
    <Card>
      <Row>
        {ROW_STATUSES.map((status) => (
          <Column key={status} gap="none" grow accessible>
            <Text
              variant="statistic"
              ink={counts[status] > 0 ? ROW_MARKINGS[status].tone : 'secondary'}
              testID={`import-${status}`}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layout.centredText}
            >
              {counts[status]}
            </Text>
            <Text variant="caption" ink="secondary" style={layout.centredText}>
              {ROW_MARKINGS[status].label}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" ink="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
      {badRowsCsv !== null && (
        <SaveFileButton
          variant="text"
          label="Save the bad rows to mend"
          save={() => files.save({ name: 'rows-to-mend.csv', mimeType: 'text/csv', content: badRowsCsv })}
        />
      )}
    </Card>
  );
}
