import {
  decodedVinSchema,
  listOf,
  vehicleRecordSchema,
  type Decimal,
  type vehicleInput,
  type VehicleStatus,
} from '@lotkeeper/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { get, post } from './client';
import { useScreenList, useScreenQuery } from './queries';

const pageSchema = listOf(vehicleRecordSchema);

export const useVehicles = (status: VehicleStatus) => useScreenList('/vehicles', pageSchema, { status });

export const useVehicle = (id: string) =>
  useScreenQuery({
    queryKey: ['vehicle', id],
    queryFn: ({ signal }) => get(`/vehicles/${encodeURIComponent(id)}`, vehicleRecordSchema, { signal }),
  });

/** Null where the VIN is unknown or the decoder gives no answer: either way the details are typed. */
export const useDecodedVin = (vin: string | undefined) =>
  useQuery({
    queryKey: ['vin', vin],
    queryFn: vin ? () => get(`/vin/${vin}`, decodedVinSchema, { dispensable: true }).catch(() => null) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });

export const saveVehicle = (input: z.output<typeof vehicleInput>) => post('/vehicles', vehicleRecordSchema, input);

export const sellVehicle = (id: string, expectedFee: Decimal) =>
  post(`/vehicles/${id}/sell`, vehicleRecordSchema, { expectedFee });
