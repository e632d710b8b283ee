import * as z from 'zod';
import { LIMITS } from '../limits';
import { readVin } from '../vin';
import {
  amountInput,
  expectedInput,
  id,
  idInput,
  instant,
  nameInput,
  optional,
  pageQuery,
  textInput,
  wholeNumberInput,
} from './fields';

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
  spaceId: id.nullable(),
  spaceLabel: z.string().nullable(),
  lotName: z.string().nullable(),
  stockNumber: z.string().nullable(),
  leftAt: instant.nullable(),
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

export const partlyDecodedVinSchema = z.object({ make: z.string().nullable(), year: z.number().nullable() });
export type PartlyDecodedVin = z.infer<typeof partlyDecodedVinSchema>;

export const vinInput = z
  .string('Enter a VIN')
  .max(LIMITS.tokenLength, 'A VIN has 17 characters')
  .transform((given, context) => {
    const { vin, problem } = readVin(given);
    if (vin === undefined) context.addIssue({ code: 'custom', message: problem });
    return vin ?? z.NEVER;
  });

export const vinParams = z.object({ vin: vinInput });

export const typedVehicleInput = z.object({
  make: nameInput('Enter the make'),
  model: nameInput('Enter the model'),
  year: wholeNumberInput(1900, 2100),
});

/** Without a make, model and year, the VIN is decoded. */
export const newVehicleInput = z.object(
  { vin: vinInput, ...typedVehicleInput.partial().shape },
  'Send the vehicle with its vin',
);
export type NewVehicle = z.output<typeof newVehicleInput>;

export const vehicleInput = newVehicleInput.extend({
  assignmentId: optional(idInput()),
  dealerId: optional(idInput()),
  /** For that assignment. */
  stockNumber: optional(textInput(LIMITS.nameLength)),
  /** The vehicle that the user saw on that assignment, or null for none. */
  expectedVehicleId: idInput().nullable().optional(),
});

export const vehicleChangeInput = newVehicleInput.partial().extend({ expected: expectedInput });

export const saleInput = z.object({
  expectedFee: amountInput(0).optional(),
  /** The running assignment that the seller saw, or null for none. */
  assignmentId: idInput().nullable().optional(),
});

export const vehiclesQuery = pageQuery.extend({
  status: optional(z.enum(VEHICLE_STATUSES)),
  q: optional(textInput(LIMITS.nameLength)),
  vin: optional(vinInput),
});
