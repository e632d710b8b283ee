import { readDrafts } from '@/api/statements';
import { StatementLines } from '@/components/statements/StatementLines';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { usePreview } from '@/hooks/usePreview';
import type { ScreenOf } from '../../routes';

const TITLE = 'Draft statement';

export function DraftStatement({ route }: ScreenOf<'DraftStatement'>) {
  const { dealerId, month, from } = route.params;
  const drafts = usePreview('drafts', month ? { month, from } : null, readDrafts);
  const draft = drafts.data?.items.find((item) => item.dealerId === dealerId);
  if (draft)
    return (
      <StatementLines title={TITLE} statement={draft} source={drafts} marking={{ label: 'Draft', tone: 'grey' }} />
    );
  return (
    <Screen title={TITLE}>
      {month && !drafts.data ? (
        <NotLoaded source={drafts} />
      ) : (
        <EmptyState icon="document-text-outline" title="No draft" hint="This dealer has nothing to be billed for." />
      )}
    </Screen>
  );
}
