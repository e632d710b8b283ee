import { departureProblem, releaseInput } from '@lotkeeper/core';
import { useWatch } from 'react-hook-form';
import { releaseAssignment, useQuote } from '@/api/assignments';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FinalFee } from '@/components/fee/FinalFee';
import { FormScreen } from '@/components/form/FormScreen';
import { NowOrEarlierField } from '@/components/form/NowOrEarlierField';
import { TextField } from '@/components/form/TextField';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useMoney } from '@/hooks/useMember';
import { useServerForm } from '@/hooks/useServerForm';
import { serverNow } from '@/services/serverClock';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

function ReleaseForm({ assignment, header, navigation }: AssignmentFormProps) {
  const { id, startedAt } = assignment;
  const money = useMoney();
  const showReceipt = () => navigation.replace('Assignment', { id });
  const form = useServerForm({
    schema: releaseInput,
    defaultValues: { endedAt: undefined },
    send: (departure) => releaseAssignment(id, { ...departure, expectedFee: quote.data?.fee.amount }),
    onDone: showReceipt,
  });
  const endedAt = useWatch({ control: form.control, name: 'endedAt' });
  const timeProblem = endedAt ? departureProblem(Date.parse(endedAt), Date.parse(startedAt), serverNow()) : null;
  const quotable = endedAt !== '' && !timeProblem;
  const quote = useQuote(quotable ? id : null, endedAt);

  // Someone else ended it, or this release went through and its reply was lost.
  if (assignment.endedAt !== null && !form.result) {
    return (
      <Screen {...header}>
        <Callout text={form.problem} />
        <Callout tone="green" text={`This assignment has ended, with a charge of ${money(assignment.fee.amount)}.`} />
        <Button label="See the charge" onPress={showReceipt} />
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
      {endedAt !== undefined && (
        <TextField passing form={form} name="reason" label="Reason" hint="The dealer sees it in the history" />
      )}
      {quotable && (
        <Loaded source={quote} blocks={2}>
          {(quoted) => (
            <FinalFee
              key={endedAt}
              quote={quoted}
              requoting={quote.isFetching}
              leavingNow={endedAt === undefined}
              action="Release"
              form={form}
            />
          )}
        </Loaded>
      )}
    </FormScreen>
  );
}

export const Release = assignmentScreen('Release', ReleaseForm);
