import * as z from 'zod';
import { tidyVin, vinProblem } from '../vin';
import { amountInput, id, idInput, instant, nameInput, optional, pageQuery, wholeNumberInput } from './fields';

export const VEHICLE_STATUSES = ['on_lot', 'sold', 'off_lot'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

export const vehicleSchema = z.object({
  id,
  dealerId: id,
  vin: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  verified: z.boolean(),
  status: z.enum(VEHICLE_STATUSES),
  soldAt: instant.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** What the vehicle routes reply with. The assignment is the running one, or else the last that it left with. */
export const vehicleRecordSchema = vehicleSchema.extend({
  dealerName: z.string(),
  assignmentId: id.nullable(),
  spaceLabel: z.string().nullable(),
});
export type VehicleRecord = z.infer<typeof vehicleRecordSchema>;

export const decodedVinSchema = z.object({
  vin: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  checkDigitOk: z.boolean(),
});
export type DecodedVin = z.infer<typeof decodedVinSchema>;

export const vinInput = z
  .string('Enter a VIN')
  .overwrite(tidyVin)
  .superRefine((vin, context) => {
    const message = vinProblem(vin);
    if (message) context.addIssue({ code: 'custom', message });
  });

export const vinParams = z.object({ vin: vinInput });

export const typedVehicleInput = z.object({
  make: nameInput('Enter the make'),
  model: nameInput('Enter the model'),
  year: wholeNumberInput(1900, 2100),
});

export const vehicleInput = z.object({
  vin: vinInput,
  assignmentId: optional(idInput()),
  dealerId: optional(idInput()),
  ...typedVehicleInput.partial().shape,
});

export const saleInput = z.object({ expectedFee: amountInput(0).optional() });
export const vehiclesQuery = pageQuery.extend({ status: optional(z.enum(VEHICLE_STATUSES)) });
