import { spawnSync } from 'node:child_process';

const onPath = (program) => spawnSync('which', [program], { encoding: 'utf8' }).stdout.trim() || undefined;

export const FULL_CHROMIUM = process.env.CHROMIUM_PATH ?? onPath('chromium');

/** The same engine with no window around the page, which makes a short test cheaper. It has no camera. */
export const LIGHTEST_CHROMIUM = process.env.CHROMIUM_PATH ?? onPath('chromium-headless-shell') ?? FULL_CHROMIUM;
