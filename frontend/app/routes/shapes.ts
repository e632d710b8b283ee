export type ById = { id: string };

/** Every screen has an address. */
export type PathsOf<Routes> = Record<keyof Routes, string>;
