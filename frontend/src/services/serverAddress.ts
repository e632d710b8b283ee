import Constants from 'expo-constants';

/**
 * Null in a build that was given none. It comes from the app's config and not from `process.env`, whose value
 * Metro's cache carries from one release build into the next.
 */
export const serverAddress: string | null = Constants.expoConfig?.extra?.serverUrl || null;
