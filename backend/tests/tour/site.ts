export const allowed = {
  anyone: ['GET /health', 'GET /openapi.json'],
};

export const rights = {
  migration_lock: ['', '', ''],
  migrations: ['', '', ''],
};
