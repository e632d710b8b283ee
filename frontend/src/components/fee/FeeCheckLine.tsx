import { SECOND_MS } from '@lotkeeper/core';
import { useEffect, useRef } from 'react';
import { isServerFault } from '@/api/client';
import type { Remote } from '@/api/queries';
import { useTick } from '@/hooks/useTick';
import { useConnection } from '@/store/connection';
import { checkFee, type ServerAnswer } from '@/utils/feeCheck';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';

/** After this many, a step that is still not confirmed is left to the poll. */
const MOST_ASKS = 5;

const LOOKS = {
  confirmed: { icon: 'shield-checkmark', ink: 'green' },
  estimate: { icon: 'time-outline', ink: 'amber' },
  server: { icon: 'server-outline', ink: 'red' },
} as const;

interface FeeCheckLineProps {
  answer: ServerAnswer;
  source: Remote;
  onBrand?: boolean;
  testID: string;
}

/** Says how far the figures beside it can be trusted, and asks the server again as soon as one of them steps. */
export function FeeCheckLine({ answer, source, onBrand, testID }: FeeCheckLineProps) {
  const { isStale: doubted, error, refetch } = source;
  const offlineSinceMs = useConnection((connection) => connection.offlineSinceMs);
  const checkAt = (nowMs: number) =>
    checkFee(answer, { nowMs, offlineSinceMs, doubted, serverFault: isServerFault(error) });
  const verdict = useTick((nowMs) => checkAt(nowMs).verdict);

  // It counts on, because this clock can be a moment ahead and get the old amount once more.
  const secondsPastStep = useTick((nowMs) => Math.max(0, Math.ceil((nowMs - answer.stepAtMs) / SECOND_MS)));
  const worthAsking = offlineSinceMs === null && !error && answer.stepAtMs >= answer.asOfMs;
  const asked = useRef({ about: answer.stepAtMs, times: 0 });
  useEffect(() => {
    if (asked.current.about !== answer.stepAtMs) asked.current = { about: answer.stepAtMs, times: 0 };
    if (secondsPastStep > 0 && worthAsking && asked.current.times++ < MOST_ASKS) void refetch({ cancelRefetch: false });
  }, [secondsPastStep, worthAsking, refetch, answer.stepAtMs]);

  const ink = onBrand ? 'onBrand' : LOOKS[verdict].ink;
  return (
    <Row gap="tight" style={layout.shrink}>
      <Icon name={LOOKS[verdict].icon} size={14} ink={ink} />
      <LiveText variant="caption" ink={ink} testID={testID} style={layout.shrink} at={(nowMs) => checkAt(nowMs).text} />
    </Row>
  );
}
