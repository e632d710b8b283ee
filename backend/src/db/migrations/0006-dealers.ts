import { script } from './script';

export const dealers = script(`
`);
