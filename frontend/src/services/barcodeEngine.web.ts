import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the browser's reader fetches its engine from a CDN, and fails silently without it. */
export async function prepareBarcodeEngine(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } });
}
