import { departureProblem, releaseInput, type Released } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { releaseAssignment, useQuote } from '@/api/assignments';
import { reopenAssignment } from '@/api/corrections';
import { FinalFee } from '@/components/fee/FinalFee';
import { FormScreen } from '@/components/form/FormScreen';
import { NowOrEarlierField } from '@/components/form/NowOrEarlierField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { AS_PREVIEW } from '@/hooks/useCorrection';
import { useMoney } from '@/hooks/useMember';
import { usePreview } from '@/hooks/usePreview';
import { useServerForm } from '@/hooks/useServerForm';
import { serverNow } from '@/services/serverClock';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function ReleaseForm({ assignment, header, navigation }: AssignmentFormProps) {
  const { id, startedAt, spaceLabel, paid, waived } = assignment;
  const money = useMoney();
  const showReceipt = () => navigation.replace('Assignment', { id });
  const form = useServerForm({
    schema: releaseInput,
    defaultValues: { endedAt: undefined },
    send: (departure): Promise<Released> =>
      releaseAssignment(id, { ...departure, expectedFee: quote.data?.fee.amount }),
    what: 'The release',
    success: `${spaceLabel} is released`,
    undo: () => reopenAssignment(id, { reason: 'Released by mistake' }),
    onDone: showReceipt,
  });
  const endedAt = useWatch({ control: form.control, name: 'endedAt' });
  const timeProblem = endedAt ? departureProblem(Date.parse(endedAt), Date.parse(startedAt), serverNow()) : null;
  const leavingNow = endedAt === undefined;
  const quoteNow = useQuote(leavingNow ? id : null);
  const quoteThen = usePreview(`release ${id} ${paid} ${waived}`, endedAt && !timeProblem ? endedAt : null, (at) =>
    releaseAssignment(id, { endedAt: at, ...AS_PREVIEW }),
  );
  const quote = leavingNow ? quoteNow : quoteThen;

  if (assignment.endedAt !== null && !form.result && !form.busy) {
    const ending = assignment.voidedAt ? 'is now void' : `has ended, with a charge of ${money(assignment.fee.amount)}`;
    return (
      <Screen {...header}>
        <Callout text={form.problem} />
        <Callout tone="green" text={`This assignment ${ending}.`} />
        <Button label={assignment.voidedAt ? 'See the stay' : 'See the charge'} onPress={showReceipt} />
      </Screen>
    );
  }

  return (
    <FormScreen form={form} {...header}>
      <NowOrEarlierField
        form={form}
        name="endedAt"
        label="Departure"
        earlierLabel="It left earlier"
        error={timeProblem}
      />
      {!leavingNow && (
        <TextField passing form={form} name="reason" label="Reason" hint="The dealer sees it in the history" />
      )}
      {endedAt !== '' && !timeProblem && (
        <Loaded<Released> source={quote} blocks={2}>
          {(quoted) => (
            <FinalFee key={quoted.endedAt} quote={quoted} requoting={!quote.ready} action="Release" form={form} />
          )}
        </Loaded>
      )}
    </FormScreen>
  );
}

export const Release = assignmentScreen('Release', ReleaseForm);
