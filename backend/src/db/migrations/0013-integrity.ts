import { script } from './script';

export const integrity = script(`
`);
