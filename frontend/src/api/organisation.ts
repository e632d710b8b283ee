import { organisationSchema, timeZonesSchema, type organisationChangeInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { get, patch } from './client';
import { useScreenQuery } from './queries';

export const useTimeZones = () =>
  useScreenQuery({
    queryKey: ['/time-zones'],
    queryFn: ({ signal }) => get('/time-zones', timeZonesSchema, { signal }),
    refetchInterval: false,
    gcTime: 0,
  });

export const changeOrganisation = (input: z.output<typeof organisationChangeInput>) =>
  patch('/organisation', organisationSchema, input);
