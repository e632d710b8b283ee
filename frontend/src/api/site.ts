import { backupsSchema, futureAssignmentSchema } from '@lotkeeper/core';
import { get } from './client';
import { SLOW_POLL_MS, useScreenQuery, wholeList } from './queries';

export const useBackups = () =>
  useScreenQuery({
    queryKey: ['/backups'],
    queryFn: ({ signal }) => get('/backups', backupsSchema, { signal }),
    refetchInterval: SLOW_POLL_MS,
  });

export const useFutureAssignments = () =>
  useScreenQuery({ ...wholeList('/assignments/future', futureAssignmentSchema), refetchInterval: SLOW_POLL_MS });
