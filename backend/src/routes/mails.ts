import type { Api } from './route';

export function mailRoutes(_api: Api): void {}
