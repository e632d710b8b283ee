export * from './allocation';
export * from './kinds';
export * from './stay-money';
