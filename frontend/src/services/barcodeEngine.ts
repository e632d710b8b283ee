/** A phone's camera reads barcodes by itself. */
export const prepareBarcodeEngine = (): Promise<void> => Promise.resolve();
