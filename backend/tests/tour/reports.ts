export const allowed = { staff: ['GET /reports/months'] };

export const rights = {};
