import { DealerField } from '@/components/dealers/DealerField';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { DateOrderChips } from './FileChoices';
import type { ImportDraft } from './useImportDraft';

/** What the file cannot settle, or why it cannot be read. */
export function FileQuestion({ draft }: { draft: ImportDraft }) {
  const { refusal, choices, preview } = draft;
  if (refusal?.code === 'date_order') {
    return (
      <Card edge="amber" title="How are the dates written?">
        <Text>{refusal.message}</Text>
        <DateOrderChips draft={draft} />
      </Card>
    );
  }
  const { arrival, dealer } = refusal?.columns ?? {};
  if (arrival !== undefined && dealer === undefined && !choices.dealerId) {
    return (
      <Card edge="amber" title="Whose cars are these?">
        <Text>{refusal?.message}</Text>
        <DealerField form={draft.dealerForm} name="dealerId" />
      </Card>
    );
  }
  if (refusal?.code === 'bad_file' || refusal?.code === 'too_large' || refusal?.fields) {
    return <Callout text={refusal.message} />;
  }
  return preview.error && <NotLoaded source={preview} />;
}
