export const LIMITS = {
  lotSide: 30,
  includedDays: 365,
  graceHours: 72,
  rateCents: 1_000_000,
  amountCents: 9_999_999_999,
  pendingRequests: 10,
  /** How far back an arrival may be dated: ten years with their leap days. */
  backdateDays: 3653,
  nameLength: 100,
  noteLength: 200,
  emailLength: 254,
  tokenLength: 512,
  passwordMin: 8,
  passwordMax: 256,
  pageDefault: 100,
  pageMax: 500,
} as const;
