import { LIMITS, spaceRequestInput, type Lot, type Space, type Terms } from '@lotkeeper/core';
import { useState } from 'react';
import { ApiError } from '@/api/client';
import { useDealers, useTermsFor } from '@/api/dealers';
import { requestSpace } from '@/api/requests';
import { SaveButton } from '@/components/form/SaveButton';
import { SheetTextInput } from '@/components/form/SheetTextInput';
import { TermsCard } from '@/components/lots/TermsFields';
import { TextField } from '@/components/form/TextField';
import { NotLoaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServerForm } from '@/hooks/useServerForm';

interface RequestSheetProps {
  space: Space;
  lot: Lot;
  onSent: () => void;
  onClose: () => void;
}

function RequestForm({ space, onSent, ...opened }: Pick<RequestSheetProps, 'space' | 'onSent'> & { terms: Terms }) {
  // Only a refusal changes them, so that no poll can swap them under a thumb that is about to agree.
  const [terms, setTerms] = useState(opened.terms);
  const form = useServerForm({
    schema: spaceRequestInput,
    defaultValues: { spaceId: space.id, note: '' },
    send: (request) =>
      requestSpace({ ...request, expectedTerms: terms }).catch((error: unknown) => {
        if (error instanceof ApiError && error.reply.terms) setTerms(error.reply.terms);
        throw error;
      }),
    what: `The request for ${space.label}`,
    onDone: onSent,
  });
  return (
    <>
      <TermsCard terms={terms} title="Terms" />
      <Text variant="strong">The clock starts when a manager approves, with or without a car in the space.</Text>
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint={`Up to ${LIMITS.noteLength} characters`}
        Control={SheetTextInput}
        last
      />
      <SaveButton form={form} label="Send request" />
    </>
  );
}

export function RequestSheet({ space, lot, onSent, onClose }: RequestSheetProps) {
  const dealers = useDealers();
  const terms = useTermsFor(lot);
  return (
    <Sheet title={`Request ${space.label}`} onClose={onClose}>
      {terms ? <RequestForm space={space} terms={terms} onSent={onSent} /> : <NotLoaded source={dealers} blocks={1} />}
    </Sheet>
  );
}
