import { readVin } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useDecodedVin, useRecordsOfVin } from '@/api/vehicles';
import type { ScanForm } from './scanForm';

/** Follows a form's VIN: reads it, decodes it and, if `opensParked`, opens the stay of a car that is on the lot. */
export function useScan(form: ScanForm, opensParked: boolean, saved: { vin?: string } | undefined) {
  const navigation = useNavigation();
  const typed = useWatch({ control: form.control, name: 'vin' }) ?? '';
  const { vin, problem } = readVin(typed);
  const decoding = useDecodedVin(vin);
  const records = useRecordsOfVin(opensParked ? vin : undefined);
  const parked = records?.find(({ status }) => status === 'on_lot');

  /** The car that was just dealt with, whose label may still be before the camera. */
  const lastCar = useRef<{ vin?: string; opened?: boolean }>({});
  useEffect(() => void (lastCar.current = { vin: saved?.vin }), [saved]);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        lastCar.current = lastCar.current.opened ? { vin: lastCar.current.vin } : {};
      }),
    [navigation],
  );

  const open = useEffectEvent((spaceId: string) => {
    if (!navigation.isFocused() || form.busy) return;
    lastCar.current = { vin, opened: true };
    form.setValue('vin', '', { shouldDirty: true });
    navigation.navigate('Space', { id: spaceId });
  });
  useEffect(() => {
    if (parked?.spaceId) open(parked.spaceId);
  }, [parked?.spaceId]);

  const empty = typed.trim() === '';
  return {
    typed,
    empty,
    vin,
    problem: empty ? undefined : problem,
    decoding,
    records,
    /** All that can be learnt of the VIN is in. */
    settled: !!decoding && (!opensParked || (!!records && !parked)),
    wasJustDone: (scanned: string) => lastCar.current.vin === scanned,
  };
}
export type Scan = ReturnType<typeof useScan>;
