import { MINUTE_MS } from '@lotkeeper/core';
import { format } from 'date-fns/format';
import { Callout } from '@/components/ui/Callout';
import { useMember } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { useDevice } from '@/store/device';

const FAR_APART_MS = 10 * MINUTE_MS;

// Always with the year, which may be just what is wrong.
export const inFull = (atMs: number) => format(atMs, 'EEE d MMM yyyy, HH:mm');

function Disagreement({ offsetMs, advice }: { offsetMs: number; advice: string }) {
  const [server, device] = useTick((nowMs) => [inFull(nowMs), inFull(nowMs - offsetMs)]);
  return <Callout text={`The server's clock says ${server}, but this device says ${device}. ${advice}`} />;
}

/** Tells staff when this device and the server disagree on the time. `charging` is for a screen that posts a fee. */
export function ClockNotice({ charging = false }: { charging?: boolean }) {
  const offsetMs = useDevice(({ clockOffsetMs }) => (Math.abs(clockOffsetMs) > FAR_APART_MS ? clockOffsetMs : null));
  if (!useMember().staff || offsetMs === null) return null;
  const advice = charging
    ? "This fee follows the server's clock. If that is wrong, do not charge it yet."
    : "Fees follow the server's clock. If that is wrong, have it set right before you release a car.";
  return <Disagreement offsetMs={offsetMs} advice={advice} />;
}
