import {
  decodedVinSchema,
  listOf,
  vehicleRecordSchema,
  type DecodedVin,
  type PartlyDecodedVin,
  type saleInput,
  type vehicleChangeInput,
  type vehicleInput,
  type VehicleStatus,
} from '@lotkeeper/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { ApiError, get, patch, post } from './client';
import { useScreenList, useScreenQuery } from './queries';

const pageSchema = listOf(vehicleRecordSchema);

export const useVehicles = (filters: { status?: VehicleStatus; q?: string }) =>
  useScreenList('/vehicles', pageSchema, filters, { holdWhileLoading: !!filters.q });

export const useVehicle = (id: string) =>
  useScreenQuery({
    queryKey: ['vehicle', id],
    queryFn: ({ signal }) => get(`/vehicles/${encodeURIComponent(id)}`, vehicleRecordSchema, { signal }),
  });

export interface Decoding {
  /** Null where the VIN is unknown or the decoder gave no answer: either way the details are typed. */
  decoded: DecodedVin | null;
  known?: PartlyDecodedVin;
  /** Given where no answer came. */
  retry?: () => void;
}

/** Undefined until it is settled. A failure is never kept, so the same VIN is asked about afresh. */
export function useDecodedVin(vin: string | undefined): Decoding | undefined {
  const { data, error, refetch } = useQuery({
    queryKey: ['vin', vin],
    queryFn: vin ? () => decode(vin) : skipToken,
    gcTime: 0,
  });
  return data ?? (error ? { decoded: null, retry: () => void refetch() } : undefined);
}

async function decode(vin: string): Promise<Decoding> {
  try {
    return { decoded: await get(`/vin/${vin}`, decodedVinSchema, { dispensable: true }) };
  } catch (error) {
    if (error instanceof ApiError && error.reply.code === 'vin_unknown')
      return { decoded: null, known: error.reply.known };
    throw error;
  }
}

/** The records of a VIN that the member may see. With no answer there are none, and the save itself is checked. */
export const useRecordsOfVin = (vin: string | undefined) =>
  useQuery({
    queryKey: ['vin', vin, 'records'],
    queryFn: vin
      ? () =>
          get('/vehicles', pageSchema, { params: { vin }, dispensable: true }).then(
            ({ items }) => items,
            () => [],
          )
      : skipToken,
    gcTime: 0,
  }).data;

export const saveVehicle = (input: z.output<typeof vehicleInput>) => post('/vehicles', vehicleRecordSchema, input);

export const changeVehicle = (id: string, input: z.output<typeof vehicleChangeInput>) =>
  patch(`/vehicles/${id}`, vehicleRecordSchema, input);

export const sellVehicle = (id: string, input: z.output<typeof saleInput>) =>
  post(`/vehicles/${id}/sell`, vehicleRecordSchema, input);
