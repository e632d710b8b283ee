import { spawnSync } from 'node:child_process';

const onPath = (program) => spawnSync('which', [program], { encoding: 'utf8' }).stdout.trim() || undefined;

export const FULL_CHROMIUM = process.env.CHROMIUM_PATH ?? onPath('chromium');

/** The same engine with no window around the page, which halves what a short test costs. It has no camera. */
export const LIGHTEST_CHROMIUM = onPath('chromium-headless-shell') ?? FULL_CHROMIUM;
