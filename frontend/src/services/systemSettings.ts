import { openSettings } from 'expo-linking';

export const openSystemSettings: (() => void) | null = () => void openSettings();
