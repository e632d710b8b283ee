import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lotkeeper/core';

export const DEALERS = {
  harbor: 'Harbor Auto Sales',
  summit: 'Summit Motors',
  volt: 'Volt Electric Cars',
  cedar: 'Cedar Truck & Van',
};
export const DEALERS_WITHOUT_SIGN_IN = {
  lakeside: { name: 'Lakeside Auto Group', email: 'lakeside@example.com' },
  prairie: { name: 'Prairie Classics' },
};
export type DealerKey = keyof typeof DEALERS | keyof typeof DEALERS_WITHOUT_SIGN_IN;

export interface DemoStay {
  space: string;
  dealer: DealerKey;
  arrivedAgoMs: number;
  leftAgoMs?: number;
  stockNumber?: string;
  description?: string;
  /** Real models with made-up serial numbers. */
  vin?: string;
}

const ago = (days: number, hours = 0) => days * DAY_MS + hours * HOUR_MS;

export const CHARGERS = ['D1', 'D2', 'D3', 'D4'];

/** Under 7 included days, 24 hours of grace and 15.00 a day. */
export const PARKED = [
  // Overtime
  { space: 'A2', dealer: 'harbor', arrivedAgoMs: ago(9, 2), vin: '4T1B11HKXKU900302' },
  { space: 'A5', dealer: 'harbor', arrivedAgoMs: ago(16, 7), vin: '1C4RJFBG0LC900305' },
  { space: 'B1', dealer: 'cedar', arrivedAgoMs: ago(23, 15), vin: '1FTEW1EP2KF900301' },
  { space: 'B4', dealer: 'summit', arrivedAgoMs: ago(12, 20), vin: 'WBA5R1C5XKA900312' },
  { space: 'D3', dealer: 'volt', arrivedAgoMs: ago(10, 11), vin: '1G1FY6S09P4900314' },
  // Grace. The first leaves it in two minutes.
  { space: 'A3', dealer: 'harbor', arrivedAgoMs: ago(8) - 2 * MINUTE_MS, vin: '2HKRW2H5XMH900303' },
  { space: 'B6', dealer: 'summit', arrivedAgoMs: ago(7, 9), vin: 'JM3KFBCM5M0900309' },
  // Included
  { space: 'A1', dealer: 'harbor', arrivedAgoMs: ago(2, 5), vin: '1N4BL4BV9LC900310' },
  { space: 'B2', dealer: 'cedar', arrivedAgoMs: ago(6, 13), vin: '1C6SRFFT0MN900318' },
  { space: 'C2', dealer: 'summit', arrivedAgoMs: ago(4, 1), vin: '4S4BTANC4M3900313' },
  { space: 'C5', dealer: 'cedar', arrivedAgoMs: ago(0, 3) },
  { space: 'D1', dealer: 'volt', arrivedAgoMs: ago(1, 8), vin: '5YJ3E1EA8MF900304' },
] satisfies DemoStay[];

export const DEPARTED = [
  { space: 'D5', dealer: 'harbor', arrivedAgoMs: ago(80), leftAgoMs: ago(40, 3), vin: '1HGCM82623A900206' },
  {
    space: 'D6',
    dealer: 'lakeside',
    arrivedAgoMs: ago(84),
    leftAgoMs: ago(12, 5),
    vin: '5TDGSKFC9RS900315',
    stockNumber: 'L-2204',
  },
  {
    space: 'C6',
    dealer: 'prairie',
    arrivedAgoMs: ago(78),
    leftAgoMs: ago(50, 6),
    description: '1969 Chevrolet Camaro, blue',
  },
  { space: 'A4', dealer: 'harbor', arrivedAgoMs: ago(31), leftAgoMs: ago(19, 4), vin: '3VWC57BU6KM900311' },
  { space: 'B3', dealer: 'summit', arrivedAgoMs: ago(20), leftAgoMs: ago(6, 2), vin: '5XYP3DHC5NG900308' },
  { space: 'C1', dealer: 'cedar', arrivedAgoMs: ago(9), leftAgoMs: ago(3), vin: '5TFCZ5AN7KX900320' },
] satisfies DemoStay[];

export const SOLD: DemoStay = { space: 'C3', dealer: 'harbor', arrivedAgoMs: ago(8, 6), vin: '2T3P1RFV1NW900315' };
