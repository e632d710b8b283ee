export * from './ageing';
export * from './lines';
export * from './plan';
export * from './totals';
export * from './words';
