import { script } from './script';

export const imports = script(`
`);
