import { meSchema, organisationSchema, timeZonesSchema, type organisationChangeInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { get, patch } from './client';
import { useScreenQuery } from './queries';

/** For its form, which must not start from the copy that is stored with the sign-in. */
export const useFreshOrganisation = () =>
  useScreenQuery({
    queryKey: ['me', 'organisation'],
    queryFn: async ({ signal }) =>
      (await get('/me', meSchema.extend({ organisation: organisationSchema }), { signal })).organisation,
    gcTime: 0,
  });

export const useTimeZones = () =>
  useScreenQuery({
    queryKey: ['/time-zones'],
    queryFn: ({ signal }) => get('/time-zones', timeZonesSchema, { signal }),
    refetchInterval: false,
    gcTime: 0,
  });

export const changeOrganisation = (input: z.output<typeof organisationChangeInput>) =>
  patch('/organisation', organisationSchema, input);
