export { readCars, type CarReading, type ListedCar } from './cars';
export { quoteCell, shorten } from './cells';
export { settleDateOrder } from './date-order';
export { readDate, type DateOrder } from './dates';
export { IMPORT_COLUMNS, type ImportColumn, type ImportColumns } from './headings';
export * from './limits';
export * from './plan';
export type { ImportChoices, ImportDealer, ImportSite, KnownStay, PlannedRow } from './site';
export { findTable, TOP_ROWS, type SheetTable } from './table';
