import { chargedDayStartMs, toCents, type Assignment, type Entry } from '@lotkeeper/core';
import { useState } from 'react';
import { useLiveFee } from '@/hooks/useLiveFee';
import { useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { dayAndTime } from '@/utils/formatTime';
import { agreesWithServer, ownFee } from '@/utils/shownFee';
import { counted, termsSentence } from '@/utils/wording';
import { CreditCover } from '@/components/finance/CreditCover';
import { Button } from '@/components/ui/Button';
import { Card, Line, Rule } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Deductions, dueAt } from './Deductions';

const MOST_DAYS_UNFOLDED = 5;
const LAST_DAYS_WHEN_FOLDED = 2;
const DAYS_PER_UNFOLD = 60;

function ChargedDays({ assignment, chargedDays }: { assignment: Assignment; chargedDays: number }) {
  const money = useMoney();
  const [unfolded, setUnfolded] = useState(LAST_DAYS_WHEN_FOLDED);
  const nowMs = serverNow();
  const fee = ownFee(assignment, nowMs);
  const rateCents = toCents(assignment.terms.rate);
  const folded = chargedDays <= Math.max(MOST_DAYS_UNFOLDED, unfolded + 1) ? 0 : chargedDays - unfolded;
  const from = (dayNumber: number) => `from ${dayAndTime(chargedDayStartMs(fee, dayNumber), nowMs)}`;
  const graceNote = (dayNumber: number) =>
    chargedDayStartMs(fee, dayNumber) < fee.graceEndsAtMs ? ' (grace missed)' : '';

  return (
    <>
      {folded > 0 && (
        <Line
          label={`Days 1–${folded} · ${from(1)}`}
          detail={`${folded} × ${money(rateCents)}${graceNote(1)}`}
          value={money(folded * rateCents)}
        />
      )}
      {Array.from({ length: chargedDays - folded }, (_, index) => folded + index + 1).map((dayNumber) => (
        <Line
          key={dayNumber}
          label={`Day ${dayNumber} · ${from(dayNumber)}${graceNote(dayNumber)}`}
          value={money(rateCents)}
        />
      ))}
      {folded > 0 && (
        <Button variant="text" label="Show earlier days" onPress={() => setUnfolded(unfolded + DAYS_PER_UNFOLD)} />
      )}
    </>
  );
}

export function FeeBreakdown({ assignment, entries }: { assignment: Assignment; entries: Entry[] | undefined }) {
  const money = useMoney();
  const { chargedDays, amountCents } = useLiveFee(assignment);
  const due = dueAt(amountCents, assignment);
  return (
    <Card title="How this fee is made" testID="fee-breakdown">
      <Text variant="caption" ink="secondary">
        {termsSentence(assignment.terms, money)} Only a correction changes these terms.
      </Text>
      {!agreesWithServer(assignment) ? (
        <Line label={`${counted(chargedDays, 'day')}, by the server's figure`} value={money(amountCents)} />
      ) : chargedDays === 0 ? (
        <Line label="No days charged" value={money(0)} />
      ) : (
        <ChargedDays assignment={assignment} chargedDays={chargedDays} />
      )}
      <Deductions assignment={assignment} entries={entries} />
      <Rule />
      <Line strong label="Due" value={money(due)} testID="fee-due" />
      {due > 0 && !assignment.endedAt && <CreditCover assignment={assignment} />}
    </Card>
  );
}
