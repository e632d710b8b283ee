import { CameraView } from 'expo-camera';

/** Asked first, because expo-camera reports a missing camera as a denied one. */
export const hasCamera = () => CameraView.isAvailableAsync();
