import type { Api } from './route';

export function reportRoutes(_api: Api): void {}
