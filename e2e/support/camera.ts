import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import bwipjs from 'bwip-js';
import { FULL_CHROMIUM } from './chromium';
import { test as base } from './fixtures';

const [WIDTH, HEIGHT] = [1920, 1080];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];
const BAR_HEIGHT = 120;
// As a door label looks from arm's length.
const LABEL_WIDTH = WIDTH / 3;

/** Says for each pixel of a barcode how dark it is, from 0 to 1. */
function draw(symbology, text) {
  const [{ sbs: barsAndGaps, pixs: dots, pixx: side }] = bwipjs.raw(symbology, text, {});
  if (dots) {
    const dotAt = (pixel) => Math.floor(pixel / 12);
    return { width: side * 12, height: side * 12, darkness: (x, y) => dots[dotAt(y) * side + dotAt(x)] };
  }
  const line = barsAndGaps.flatMap((modules, index) => Array(modules * LABEL_WIDTH).fill(1 - (index % 2)));
  const step = line.length / LABEL_WIDTH;
  // A bar's edge falls inside a pixel, which a sensor sees as grey.
  const darkness = (x) => line.slice(x * step, (x + 1) * step).reduce((sum, dark) => sum + dark) / step;
  return { width: LABEL_WIDTH, height: BAR_HEIGHT, darkness };
}

/** A y4m video of one white frame, with the picture in its middle. */
function videoOf({ width, height, darkness }) {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const corner = Math.floor((HEIGHT - height) / 2) * WIDTH + Math.floor((WIDTH - width) / 2);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) brightness[corner + y * WIDTH + x] = WHITE - (WHITE - BLACK) * darkness(x, y);
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]);
}

/** For `open`. Without it, the browser refuses the camera. */
export const CAMERA_ALLOWED = { permissions: ['camera'] };

/** Tests in a Chromium whose camera plays a file. */
export const cameraTest = base.extend({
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
        executablePath: FULL_CHROMIUM,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`],
      }),
    { scope: 'worker' },
  ],

  /** Puts a barcode before the camera. Chromium reads the file anew each time that the camera starts. */
  holdUp: ({ cameraFile }, provide) =>
    provide((symbology, text) => writeFile(cameraFile, videoOf(draw(symbology, text)))),
});
