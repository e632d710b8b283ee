import { script } from './script';

export const search = script(`
`);
