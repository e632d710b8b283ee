export const IMPORT_COLUMNS = [
  'dealer',
  'arrival',
  'departure',
  'lot',
  'space',
  'vin',
  'make',
  'model',
  'year',
  'stockNumber',
  'description',
] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

/** The index, from 0, of each column that is used. */
export type ImportColumns = Partial<Record<ImportColumn, number>>;

/** The likeliest first. "Lot #" is missing on purpose: at an auction it numbers the car. */
const HEADINGS: Record<ImportColumn, string> = {
  dealer:
    'Dealer, Dealer name, Dealership, Account name, Customer name, Client name, Company name, Account, Customer, ' +
    'Client, Company, Owner, Consignor',
  arrival:
    'Arrival, Arrival date, Arrived, Date in, In date, Date arrived, Arrived on, Arrived at, Check in, Check in date, ' +
    'Checked in, Received, Date received, Received date, Date in stock, In stock date, Entry date, Start date, In',
  departure:
    'Departure, Departure date, Departed, Date out, Out date, Released, Release date, Date released, Check out, ' +
    'Check out date, Checked out, Sold date, Date sold, Exit date, End date, Out',
  lot: 'Lot, Lot name',
  space: 'Space, Space #, Spot, Spot #, Bay, Bay #, Stall, Stall #, Slot, Parking space, Parking spot',
  vin: 'VIN, VIN #, Chassis, Chassis #, Vehicle VIN, Vehicle identification #',
  make: 'Make, Vehicle make, Manufacturer, Brand',
  model: 'Model, Vehicle model',
  year: 'Year, Yr, Model year, Vehicle year',
  stockNumber: 'Stock #, Stock, Stk #, Stk, Stock ID',
  description: 'Vehicle description, Vehicle, Car, Year make model, Description',
};

const headingKey = (heading: string) =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d#]/gu, '')
    .replace(/(number|num|nbr|no|nr)$/, '#');

const HEADING_KEYS = IMPORT_COLUMNS.map((column) => [column, HEADINGS[column].split(',').map(headingKey)] as const);

export function guessColumns(headings: string[]): ImportColumns {
  const given = headings.map(headingKey);
  const columns: ImportColumns = {};
  for (const [column, keys] of HEADING_KEYS) {
    const key = keys.find((known) => given.includes(known));
    if (key) columns[column] = given.indexOf(key);
  }
  return columns;
}
