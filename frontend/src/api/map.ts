import { staysOnMapSchema } from '@lotkeeper/core';
import { skipToken } from '@tanstack/react-query';
import { get } from './client';
import { useScreenQuery } from './queries';

export const useStaysOnMap = (lotId: string | undefined) =>
  useScreenQuery({
    queryKey: ['stays', 'on map', lotId],
    queryFn: lotId ? ({ signal }) => get(`/lots/${lotId}/stays`, staysOnMapSchema, { signal }) : skipToken,
  });
