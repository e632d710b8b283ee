import type { Api } from './route';

export function dealerRoutes(_api: Api): void {}
