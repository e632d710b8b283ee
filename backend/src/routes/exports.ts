import type { Api } from './route';

export function exportRoutes(_api: Api): void {}
