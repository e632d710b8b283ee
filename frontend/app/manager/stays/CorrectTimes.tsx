import { useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { CheckRow } from '@/components/stays/CheckRow';
import { CorrectionEnd } from '@/components/stays/CorrectionEnd';
import { stayInTheWay } from '@/components/stays/StayInTheWay';
import { useFieldCorrection } from '@/hooks/useCorrection';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';
import { hasMoved } from './CorrectSpace';

function TimesForm({ assignment, header }: AssignmentFormProps) {
  const { endedAt, spaceId, spaceLabel } = assignment;
  const { form, preview } = useFieldCorrection(
    assignment,
    endedAt ? ['startedAt', 'endedAt'] : ['startedAt'],
    'The time is corrected',
  );
  const allAlong = useWatch({ control: form.control, name: 'spaceId' }) !== undefined;
  return (
    <FormScreen form={form} {...header}>
      <DateTimeField form={form} name="startedAt" label="Arrival date and time" />
      {!!endedAt && <DateTimeField form={form} name="endedAt" label="Departure date and time" />}
      {(allAlong || (hasMoved(assignment) && !!stayInTheWay(preview.error))) && (
        <CheckRow
          title={`It was in ${spaceLabel} all along`}
          detail="Its moves then no longer count"
          checked={allAlong}
          onChange={(on) => form.setValue('spaceId', on ? spaceId : undefined)}
        />
      )}
      <CorrectionEnd form={form} preview={preview} label="Correct the time" />
    </FormScreen>
  );
}

export const CorrectTimes = assignmentScreen('Wrong time', TimesForm);
