import { isolate, type Assignment } from '@lotkeeper/core';
import { Callout } from '@/components/ui/Callout';
import { useMember } from '@/hooks/useMember';
import { vehicleName } from '@/utils/wording';

/** Only staff can replace a vehicle. */
export function ReplacementWarning({ assignment }: { assignment: Assignment | undefined }) {
  if (!useMember().staff || !assignment?.vehicle) return null;
  const name = isolate(vehicleName(assignment.vehicle));
  return <Callout tone="amber" text={`It replaces the ${name}. The clock keeps running.`} />;
}
