import type { Locator } from '@playwright/test';
import { expect } from './fixtures';

/** A control that writes. The rows of a file run in order, on one server. */
export interface WriteRow {
  control: string;
  /** As in "POST /requests/:id/approve". */
  route: string;
  /** Brings a page to the last tap. `saved` then checks, through the API, that it happened once. */
  arrange(stage: { server; site; open }): Promise<{ tap: Locator; saved: () => Promise<unknown> }>;
}

const SECOND_TAP_MS = 200;

/**
 * Runs in the page, where timers keep their order however busy the machine is. The finger comes down again in the same
 * place after the first tap, and once more after the reply, on whatever that has moved under it.
 */
function tapAgain(delayMs) {
  let place;
  const tap = () =>
    document.elementFromPoint(place.x, place.y)?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  addEventListener('click', ({ x, y }) => ((place = { x, y }), setTimeout(tap, delayMs)), {
    capture: true,
    once: true,
  });
  const { setRequestHeader } = XMLHttpRequest.prototype;
  const done = new Promise((resolve) => {
    XMLHttpRequest.prototype.setRequestHeader = function (name, value) {
      const afterReply = () => setTimeout(() => (tap(), setTimeout(resolve, delayMs)), delayMs);
      if (name === 'Idempotency-Key') this.addEventListener('load', afterReply);
      setRequestHeader.call(this, name, value);
    };
  });
  return { done };
}

/** Not a preview, nor the push token, which the app saves by itself. */
function isWrite(request) {
  const body = request.postDataJSON();
  return body !== null && body.dryRun !== true && !('pushToken' in body);
}

/** The server gets the next write, and its reply never arrives. Later ones wait for `mend`. */
export async function loseNextReply(page) {
  const writes = [];
  let mend;
  const mended = new Promise((resolve) => (mend = resolve));
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    async (route) => {
      const request = route.request();
      if (!isWrite(request)) return route.fallback();
      const write = {
        route: `${request.method()} ${new URL(request.url()).pathname}`,
        key: request.headers()['idempotency-key'],
      };
      const isFirst = writes.push(write) === 1;
      if (!isFirst) await mended;
      const response = await route.fetch();
      write.refusal = response.ok() ? undefined : await response.text();
      await (isFirst ? route.abort('connectionreset') : route.fulfill({ response }));
    },
  );
  return { writes, mend };
}

/** Double-taps a row's control and loses the reply. One write must come of it, and the truth must be told. */
export async function expectOneWrite(row: WriteRow, stage) {
  const { tap, saved } = await row.arrange(stage);
  const page = tap.page();
  const { writes, mend } = await loseNextReply(page);
  const taps = await page.evaluateHandle(tapAgain, SECOND_TAP_MS);

  await tap.click();
  await expect(page.getByTestId('unconfirmed').first()).toContainText('Not confirmed yet');
  await expect(page.getByTestId(/^(problem|failure)$/)).toHaveCount(0);
  mend();
  await taps.evaluate(({ done }) => done);

  const route = expect.stringMatching(new RegExp(`^${row.route.replace(/:\w+/g, '[^/]+')}$`));
  const sameIntent = { route, key: expect.stringMatching(writes[0].key), refusal: undefined };
  expect(writes).toEqual([sameIntent, sameIntent]);
  await expect(page.getByTestId(/^(unconfirmed|problem|failure)$/)).toHaveCount(0);
  await saved();
  await page.context().close();
}
