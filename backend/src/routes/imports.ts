import type { Api } from './route';

export function importRoutes(_api: Api): void {}
