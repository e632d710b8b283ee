import { toInstant, type StayOnMap } from '@lotkeeper/core';
import type { Call } from '../context';
import { runningAlone } from '../running';
import { toTerms } from '../terms';

/** All of a lot's running stays that the member may see, with just what the map needs to step their phases itself. */
export async function staysOnMap(call: Call, lotId: string): Promise<{ items: StayOnMap[] }> {
  const rows = await runningAlone(call, { lotId });
  return {
    items: rows.map((row) => ({
      id: row.id,
      spaceId: row.spaceId,
      dealerId: row.dealerId,
      startedAt: toInstant(row.startedAtMs),
      terms: toTerms(row),
      hasCar: (row.vehicleId ?? row.description ?? row.stockNumber) !== null,
    })),
  };
}
