export * from './first-fee';
export * from './plan';
export * from './reminders';
