export * from './first-fee';
export * from './reminders';
