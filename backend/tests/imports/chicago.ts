import { readFile } from '../../src/services/imports/read-file';

export const ZONE = 'America/Chicago';
/** 10:00 in Chicago. */
export const NOW = '2027-01-07T16:00:00.000Z';

/** Reads a file as the server does before it asks the database. */
export const readInChicago = (input) =>
  readFile({ actor: { timeZone: ZONE }, clock: { now: () => Date.parse(NOW) } }, input);
