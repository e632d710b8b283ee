import type { CameraViewProps } from 'expo-camera';

const FULL_HD = { width: { ideal: 1920 }, height: { ideal: 1080 } };

function sharpen(video: HTMLVideoElement): void {
  const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
  const asked = track?.getConstraints();
  // A camera that cannot do it keeps what it has.
  if (!asked?.width) track?.applyConstraints(FULL_HD).catch(() => undefined);
}

/** A browser starts its camera at 640×480, too coarse for a VIN's bars, and expo-camera has no setting for it. */
export const cameraTuning: CameraViewProps = {
  autofocus: 'on',
  onCameraReady() {
    const video = document.querySelector('video');
    // Checked as it plays, since the library's own constraints, which come a little later, replace ours.
    video?.addEventListener('timeupdate', () => sharpen(video));
  },
};
