/** Counts, in the page itself, each tap and each field that is filled from now on. Gives a way to read the count. */
export async function countActions(page) {
  const actions = await page.evaluateHandle(() => {
    const seen = new Set();
    addEventListener('pointerdown', (tap) => seen.add(tap), true);
    addEventListener('input', ({ target }) => seen.add(target), true);
    return seen;
  });
  return () => actions.evaluate(({ size }) => size);
}
