import type { CameraViewProps } from 'expo-camera';

/** A phone's camera is sharp as it is. On iOS, `autofocus: 'on'` would mean to focus only once. */
export const cameraTuning: CameraViewProps = {};
