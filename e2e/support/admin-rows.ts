// Shorthand for the rows of ../writes.
import { expect } from './fixtures';
import { button, fill, press } from './screen';
import { dialog } from './steps';
import type { WriteRow } from './writes';

interface AdminRow {
  /** Prepares what the row needs, and gives the page's address. */
  at: (site) => string | Promise<string>;
  first?: (page) => Promise<unknown>;
  typed?: Record<string, string>;
  tap: string;
  /** The button of the question that the tap raises. */
  confirm?: string;
  saved: (site) => Promise<unknown>;
}

export const asAdmin = (route: string, { at, first, typed = {}, tap, confirm, saved }: AdminRow): WriteRow => ({
  control: `${tap} (${route})`,
  route,
  async arrange({ site, open }) {
    const page = await open(site.admin, await at(site));
    await first?.(page);
    await fill(page, typed);
    if (confirm) await press(page, tap);
    return { tap: confirm ? button(dialog(page), confirm) : button(page, tap), saved: () => saved(site) };
  },
});

/** Checks that exactly one item of a list has these fields. */
export const listed =
  (path: string, fields) =>
  async ({ admin }) => {
    const matching = (await admin.all(path)).filter((item) => expect.objectContaining(fields).asymmetricMatch(item));
    expect(matching).toHaveLength(1);
  };
