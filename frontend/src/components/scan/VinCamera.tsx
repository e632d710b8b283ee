import { readVin, SECOND_MS } from '@lotkeeper/core';
import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { prepareBarcodeEngine } from '@/services/barcodeEngine';
import { cameraTuning } from '@/services/cameraTuning';
import { hasCamera } from '@/services/hasCamera';
import { openSystemSettings } from '@/services/systemSettings';
import { colors, radii } from '@/theme';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const BARCODES: BarcodeSettings = { barcodeTypes: ['code39', 'code128', 'qr', 'datamatrix'] };

const OUT_OF_VIEW_MS = 5 * SECOND_MS;

const WHERE_TO_ALLOW = openSystemSettings ? 'in the system settings' : "in the browser's site settings";
const WITHOUT_CAMERA = {
  denied: {
    title: 'The camera is not allowed',
    hint: `It is used only to read VIN barcodes. Allow it ${WHERE_TO_ALLOW}, or type the VIN above.`,
    action: !!openSystemSettings && {
      label: 'Open settings',
      variant: 'outlined' as const,
      onPress: openSystemSettings,
    },
  },
  missing: { title: 'No camera was found', hint: 'Type the VIN above. A browser offers its camera only over https.' },
  broken: { title: 'The camera could not start', hint: 'Type the VIN above.' },
};

type Access = 'asking' | 'granted' | keyof typeof WITHOUT_CAMERA;

async function askForCamera(): Promise<Access> {
  if (!(await hasCamera())) return 'missing';
  const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareBarcodeEngine()]);
  return granted ? 'granted' : 'denied';
}

function useCameraAccess() {
  const [access, setAccess] = useState<Access>('asking');
  useEffect(() => void askForCamera().then(setAccess, () => setAccess('broken')), []);

  // Coming back from the system's settings. A camera that works is not asked about: some browsers cannot tell.
  useEffect(() => {
    if (access !== 'denied') return;
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setAccess('granted'),
        () => undefined,
      );
    });
    return () => appState.remove();
  }, [access]);
  return [access, setAccess] as const;
}

interface VinCameraProps {
  /** Such a VIN is read only once its label has been out of view for a while. */
  isDone: (vin: string) => boolean;
  onVin: (vin: string) => void;
}

/** Reports one VIN and no more. Mount it again to read another. */
export function VinCamera({ isDone, onVin }: VinCameraProps) {
  const [access, setAccess] = useCameraAccess();
  // The scanner repeats itself, and in a browser it keeps the first callback that it was given.
  const report = useRef<typeof onVin | null>(onVin);
  const lastSeenMs = useRef(Infinity);

  function read({ data }: { data: string }) {
    const { vin } = readVin(data);
    if (!vin) return;
    const lingering = isDone(vin) && performance.now() - lastSeenMs.current < OUT_OF_VIEW_MS;
    lastSeenMs.current = performance.now();
    if (lingering) return;
    report.current?.(vin);
    report.current = null;
  }

  if (access !== 'asking' && access !== 'granted') {
    return (
      <Card>
        <EmptyState icon="videocam-off-outline" {...WITHOUT_CAMERA[access]} />
      </Card>
    );
  }
  return (
    <>
      <View testID="vin-camera" style={styles.viewfinder}>
        {access === 'granted' && (
          <CameraView
            style={StyleSheet.absoluteFill}
            {...cameraTuning}
            onCameraReady={() => {
              lastSeenMs.current = performance.now();
              cameraTuning.onCameraReady?.();
            }}
            facing="back"
            barcodeScannerSettings={BARCODES}
            onBarcodeScanned={read}
            onMountError={() => setAccess('broken')}
          />
        )}
        <View pointerEvents="none" style={styles.aim} />
      </View>
      <Text variant="caption" ink="secondary" style={layout.centredText}>
        Point at the barcode on the door frame or under the windscreen.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.text,
  },
  aim: { width: '86%', height: 110, borderRadius: radii.card, borderWidth: 3, borderColor: colors.brand },
});
