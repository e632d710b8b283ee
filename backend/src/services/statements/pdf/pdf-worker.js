// Node cannot start a thread on TypeScript, so from source this stands in. The build bundles thread.ts under this name.
import { tsImport } from 'tsx/esm/api';

await tsImport('./thread.ts', import.meta.url);
