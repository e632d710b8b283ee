import type { Assignment, AssignmentDetail } from '@lotkeeper/core';
import type { ReactNode } from 'react';
import type { Remote } from '@/api/queries';
import { agreesWithServer } from '@/utils/shownFee';
import { Callout } from '@/components/ui/Callout';
import { Card, Line } from '@/components/ui/Card';
import { VehicleTitle } from '@/components/vehicles/VehicleFacts';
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

function CarCard({
  assignment: { vehicle, description, stockNumber, dealerName, lotName },
}: {
  assignment: Assignment;
}) {
  const facts = {
    VIN: vehicle?.vin,
    Description: vehicle && description,
    'Stock number': stockNumber,
    Dealer: dealerName,
    Lot: lotName,
  };
  const described = !vehicle && description;
  return (
    <Card title={described || undefined} testID="car-facts">
      {!described && <VehicleTitle vehicle={vehicle} />}
      {Object.entries(facts).map(([label, value]) => !!value && <Line key={label} label={label} value={value} />)}
    </Card>
  );
}

/** One assignment, running or ended. Staff and its dealer see the same; only the actions differ. */
export function StayPanel({ assignment, source, actions }: StayPanelProps) {
  const { endedAt, voidedAt, entries, events, notices = [] } = assignment;
  // A sum that the server contradicts today is no guide to tomorrow.
  const foreseeable = endedAt === null && agreesWithServer(assignment);
  return (
    <>
      <FeeHero assignment={assignment} source={source} />
      {foreseeable && <GraceAdvice assignment={assignment} />}
      {voidedAt ? (
        <Callout tone="grey" text="This stay was entered by mistake. It costs nothing and counts nowhere." />
      ) : (
        <TimeOnLotCard assignment={assignment} />
      )}
      {actions}
      <FeeBreakdown assignment={assignment} entries={entries} />
      {foreseeable && <IfItStays assignment={assignment} />}
      <CarCard assignment={assignment} />
      {events && <EventHistory events={events} notices={notices} />}
    </>
  );
}
