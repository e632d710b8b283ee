import type { Assignment, AssignmentDetail } from '@lotkeeper/core';
import type { ReactNode } from 'react';
import type { Remote } from '../../api/queries';
import { Card } from '../Card';
import { VehicleFacts } from '../VehicleFacts';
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
  return (
    <>
      <FeeHero assignment={assignment} source={source} />
      <GraceAdvice assignment={assignment} />
      <TimeOnLotCard assignment={assignment} />
      {actions}
      <FeeBreakdown assignment={assignment} entries={entries} />
      {endedAt === null && <IfItStays assignment={assignment} />}
      <Card>
        <VehicleFacts vehicle={vehicle} dealerName={dealerName} />
      </Card>
      {events && <EventHistory events={events} />}
    </>
  );
}
