import { HOUR_MS, toInstant } from '@lotkeeper/core';

const VIN_STARTS = ['1HGCM82633A', '5YJYGDEE2LF', '4T1B11HKXKU'];
const DEALERS = 30;
const CARS_A_LOT = 900;

/** Cars for a benchmark, 900 to each lot, that arrived over the last 60 days. `first` keeps their VINs apart. */
export function madeUpCars(lotNames: string[], first = 0) {
  return Array.from({ length: lotNames.length * CARS_A_LOT }, (_, index) => ({
    lot: lotNames[Math.floor(index / CARS_A_LOT)] ?? '',
    dealer: `Moving Motors ${(index % DEALERS) + 1}`,
    startedAt: toInstant(Date.now() - (24 + ((index * 0.618034) % 1) * 1440) * HOUR_MS),
    vin: `${VIN_STARTS[index % VIN_STARTS.length]}${500_000 + first + index}`,
    stockNumber: `S-${first + index}`,
  }));
}

export function asCsv(cars: ReturnType<typeof madeUpCars>): Buffer {
  const lines = cars.map((car) => Object.values({ ...car, startedAt: car.startedAt.slice(0, 16) }).join());
  return Buffer.from(['Lot,Dealer,Date In,VIN,Stock', ...lines].join('\r\n'));
}
