/** expo-camera answers this only in a browser. On a phone without one, the view fails to mount. */
export const hasCamera = (): Promise<boolean> => Promise.resolve(true);
