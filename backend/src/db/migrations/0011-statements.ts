import { script } from './script';

export const statements = script(`
`);
