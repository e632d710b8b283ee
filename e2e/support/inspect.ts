import AxeBuilder from '@axe-core/playwright';
import { expect } from './fixtures';
import { look, screen } from './screen';

const SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 1280, height: 800 },
];

/** Words that reach past the side of the window, or past the card that they are in. The map and chips scroll sideways. */
export function wordsCutOff() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const cut = [];
  while (walker.nextNode()) {
    const words = walker.currentNode.parentElement;
    if (words === document.body || !words.checkVisibility()) continue;
    if (words.closest('[data-testid=lot-grid], [role=radiogroup], [aria-hidden=true]')) continue;
    const { left, right } = words.getBoundingClientRect();
    let frame = words.parentElement;
    while (frame !== document.body && getComputedStyle(frame).overflowX === 'visible') frame = frame.parentElement;
    const room = frame.getBoundingClientRect();
    if (left < room.left - 1 || right > room.right + 1) cut.push(words.textContent);
  }
  return cut;
}

export async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(faults, name).toEqual([]);
}

/** Nothing on the screen is cut off at any size, and axe finds nothing serious. Leaves screenshots. */
export async function inspect(page, name) {
  await expect(screen(page).getByRole('heading').first()).toBeVisible();
  await expect(screen(page).getByRole('progressbar')).toHaveCount(0);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await expect.poll(() => page.evaluate(wordsCutOff), { message: `${name} at ${size.width}` }).toEqual([]);
    for (const last of await page.getByRole('dialog').getByRole('button').last().all()) {
      await last.scrollIntoViewIfNeeded();
      await expect(last).toBeInViewport({ ratio: 1 });
    }
    await look(page, `${size.width}-${name}`);
  }
  await page.setViewportSize(SIZES[0]);
  await expectAccessible(page, name);
}
