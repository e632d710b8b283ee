import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import bwipjs from 'bwip-js';
import { test as base } from './fixtures';

const [WIDTH, HEIGHT] = [1280, 720];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];
const BAR_HEIGHT = 200;

/** Says for each pixel of a barcode whether it is dark. */
function draw(symbology, text) {
  const [{ sbs: barsAndGaps, pixs: dots, pixx: side }] = bwipjs.raw(symbology, text, {});
  if (dots) {
    const dotAt = (pixel) => Math.floor(pixel / 12);
    return { width: side * 12, height: side * 12, isDark: (x, y) => dots[dotAt(y) * side + dotAt(x)] === 1 };
  }
  const line = barsAndGaps.flatMap((modules, index) => Array(modules * 3).fill(index % 2 === 0));
  return { width: line.length, height: BAR_HEIGHT, isDark: (x) => line[x] };
}

/** A y4m video of one white frame, with the picture in its middle. */
function videoOf({ width, height, isDark }) {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const corner = Math.floor((HEIGHT - height) / 2) * WIDTH + Math.floor((WIDTH - width) / 2);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) if (isDark(x, y)) brightness[corner + y * WIDTH + x] = BLACK;
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]);
}

/** For `open`. Without it, the browser refuses the camera. */
export const CAMERA_ALLOWED = { permissions: ['camera'] };

/** Tests in a Chromium whose camera plays a file. */
export const test = base.extend({
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'lotkeeper-camera-'));
      const file = path.join(folder, 'view.y4m');
      await writeFile(file, videoOf({ width: 0, height: 0 }));
      await provide(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFile }, provide) =>
      provide({
        ...launchOptions,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`],
      }),
    { scope: 'worker' },
  ],

  /** Puts a barcode before the camera. Chromium reads the file anew each time that the camera starts. */
  holdUp: ({ cameraFile }, provide) =>
    provide((symbology, text) => writeFile(cameraFile, videoOf(draw(symbology, text)))),
});
