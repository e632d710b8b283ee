// The version is pinned: 1.6, the first to ship types, crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file, or returns false where another holds it. */
  export function tryLock(descriptor: number): boolean;
}
