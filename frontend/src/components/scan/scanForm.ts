import { LIMITS, optional, textInput, vehicleInput, vinInput } from '@lotkeeper/core';
import type { UseFormSetValue } from 'react-hook-form';
import type * as z from 'zod';
import type { FormHandle } from '@/components/form/TextField';

/** A car as the scan screens take it: by its VIN, or for staff by a description. */
export const scannedCarInput = vehicleInput.extend({
  vin: optional(vinInput),
  description: textInput(LIMITS.noteLength).min(1, 'Describe the car').optional(),
});
export type ScannedCar = z.output<typeof scannedCarInput>;

type Typed = z.input<typeof scannedCarInput>;
export type ScanForm = FormHandle<Typed, ScannedCar> & { setValue: UseFormSetValue<Typed>; busy: boolean };
