import type { Api } from './route';

export function statementRoutes(_api: Api): void {}
