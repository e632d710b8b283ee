import { expect, test } from './support/fixtures';
import { wordsCutOff } from './support/inspect';
import { look, press, screen } from './support/screen';

/** As a phone's setting does: every size of type is doubled, and nothing else. */
function doubleText() {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const size of ['fontSize', 'lineHeight']) {
      if (style?.[size].endsWith('px')) style[size] = `${2 * parseFloat(style[size])}px`;
    }
  }
}

/** Words that end in an ellipsis, or that have so little room that one is broken in two. */
function wordsSqueezed() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const squeezed = [];
  while (walker.nextNode()) {
    const words = walker.currentNode;
    const box = words.parentElement;
    if (!box.checkVisibility() || box.closest('[role=tablist], [aria-hidden=true], svg')) continue;
    const overflows = box.scrollWidth > box.clientWidth + 1 || box.scrollHeight > box.clientHeight + 4;
    if (overflows && getComputedStyle(box).overflowX !== 'visible') squeezed.push(words.data);
    for (const { 0: word, index } of words.data.matchAll(/[\w$.,]+/g)) {
      const range = new Range();
      range.setStart(words, index);
      range.setEnd(words, index + word.length);
      if (range.getClientRects().length > 1) squeezed.push(word);
    }
  }
  return squeezed;
}

test('with text at 200% nothing is cut off', async ({ site, open }) => {
  const { id } = await site.park('A2', 218);
  await site.pay('10.00');
  await site.dealer.post('/requests', { spaceId: site.spaces.A3 });
  const page = await open(site.manager);
  const places = {
    dashboard: 'dashboard',
    space: `spaces/${site.spaces.A2}`,
    sheet: `spaces/${site.spaces.A2}`,
    release: `assignments/${id}/release`,
    account: `finance?dealerId=${site.dealer.id}`,
    dealers: 'dealers',
    dialog: 'requests',
  };
  for (const [name, address] of Object.entries(places)) {
    await page.goto(address);
    const opener = { sheet: 'More actions', dialog: 'Reject' }[name];
    if (opener) await press(page, opener);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(screen(page).getByRole('progressbar')).toHaveCount(0);
    await page.evaluate(doubleText);
    await look(page, name);
    expect.soft([...(await page.evaluate(wordsCutOff)), ...(await page.evaluate(wordsSqueezed))], name).toEqual([]);
  }
});
