import { DAY_MS, type Assignment, type FeeState } from '@lotkeeper/core';
import { StyleSheet, View } from 'react-native';
import { useTick } from '@/hooks/useTick';
import { colors, tones, type Tone } from '@/theme';
import { ownFee } from '@/utils/shownFee';

/** Overtime has no end, so its part of the bar is half full after this long, and never quite fills. */
const HALF_OVERTIME_MS = 2 * DAY_MS;

const share = (elapsedMs: number, lengthMs: number) => Math.min(1, Math.max(0, elapsedMs / lengthMs));
const percent = (part: number) => Math.round(part * 100);

function progressOf({ asOfMs, elapsedMs, includedEndsAtMs, graceEndsAtMs, phase }: FeeState) {
  const overtimeMs = Math.max(0, asOfMs - graceEndsAtMs);
  return {
    phase,
    included: percent(share(elapsedMs, includedEndsAtMs - (asOfMs - elapsedMs) || 1)),
    grace: percent(share(asOfMs - includedEndsAtMs, graceEndsAtMs - includedEndsAtMs || 1)),
    overtime: percent(overtimeMs / (overtimeMs + HALF_OVERTIME_MS)),
  };
}

function Part({ tone, width, filled, marked }: { tone: Tone; width: number; filled: number; marked: boolean }) {
  return (
    <View style={[styles.part, { flex: width, backgroundColor: tones[tone].pale, zIndex: marked ? 1 : 0 }]}>
      <View style={[styles.part, { width: `${filled}%`, backgroundColor: tones[tone].fill }]} />
      {marked && <View style={[styles.marker, { left: `${filled}%` }]} />}
    </View>
  );
}

/** Included days, grace and overtime. Not to scale: two hours of grace must show beside a year. */
export function StayBar({ assignment }: { assignment: Assignment }) {
  const { phase, included, grace, overtime } = useTick((nowMs) => progressOf(ownFee(assignment, nowMs)));
  const { includedDays, graceHours } = assignment.terms;
  return (
    <View aria-hidden style={styles.bar}>
      {includedDays > 0 && <Part tone="green" width={5} filled={included} marked={phase === 'included'} />}
      {graceHours > 0 && <Part tone="amber" width={2} filled={grace} marked={phase === 'grace'} />}
      <Part tone="red" width={3} filled={overtime} marked={phase === 'overtime'} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: 4 },
  part: { height: 8, borderRadius: 4 },
  marker: {
    position: 'absolute',
    top: -4,
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
});
