/** Fixed when the app is bundled. Null in a build that was given none. */
export const serverAddress: string | null = process.env.EXPO_PUBLIC_SERVER_URL || null;
