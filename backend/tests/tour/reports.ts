export const allowed = {};

export const rights = {};
