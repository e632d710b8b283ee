import type { Assignment, AssignmentDetail } from '@lotkeeper/core';
import type { ReactNode } from 'react';
import type { Remote } from '@/api/queries';
import { agreesWithServer } from '@/utils/shownFee';
import { Card } from '@/components/ui/Card';
import { VehicleFacts } from '@/components/vehicles/VehicleFacts';
import { EventHistory } from './EventHistory';
import { FeeBreakdown } from './FeeBreakdown';
import { FeeHero } from './FeeHero';
import { GraceAdvice } from './GraceAdvice';
import { IfItStays } from './IfItStays';
import { TimeOnLotCard } from './TimeOnLotCard';

interface StayPanelProps {
  assignment: Assignment & Partial<AssignmentDetail>;
  source: Remote;
  actions: ReactNode;
}

/** One assignment, running or ended. Staff and its dealer see the same; only the actions differ. */
export function StayPanel({ assignment, source, actions }: StayPanelProps) {
  const { endedAt, entries, events, vehicle, dealerName } = assignment;
  // A sum that the server contradicts today is no guide to tomorrow.
  const foreseeable = endedAt === null && agreesWithServer(assignment);
  return (
    <>
      <FeeHero assignment={assignment} source={source} />
      {foreseeable && <GraceAdvice assignment={assignment} />}
      <TimeOnLotCard assignment={assignment} />
      {actions}
      <FeeBreakdown assignment={assignment} entries={entries} />
      {foreseeable && <IfItStays assignment={assignment} />}
      <Card>
        <VehicleFacts vehicle={vehicle} dealerName={dealerName} />
      </Card>
      {events && <EventHistory events={events} />}
    </>
  );
}
