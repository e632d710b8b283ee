import { script } from './script';

export const mail = script(`
`);
