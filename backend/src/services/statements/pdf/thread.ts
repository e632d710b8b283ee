import { parentPort } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';
import { spelledForFont } from './letters';
import { layOut } from './page';
import type { Sheet } from './sheet';

pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => Object.values(fonts.Roboto).includes(file));

// A failure ends the thread, and so reaches whoever waits for it.
parentPort?.on('message', async (sheet: Sheet) => {
  parentPort?.postMessage(await pdfmake.createPdf(layOut(spelledForFont(sheet))).getBuffer());
});
