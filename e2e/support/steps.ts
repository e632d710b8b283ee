import { expect } from './fixtures';
import { fill, press, screen } from './screen';
import { PASSWORD } from '../../backend/tests/support/furnish';

export const TOYOTA = '4T1B11HKXKU900302';
export const HONDA = '1HGCM82623A900206';

/** For what arrives with the next poll, 10 seconds away at most. */
export const BY_POLLING = { timeout: 30_000 };

/** Words on the screen on show. */
export const words = (page, text) => screen(page).getByText(text);
export const toast = (page) => page.getByTestId('toast');
export const row = (page, name) => screen(page).getByRole('button', { name });
export const dialog = (page) => page.getByRole('dialog');
export const pressInDialog = (page, name) => press(dialog(page), name);

export const expectTitle = (page, title) => expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
export const expectAlert = (page, text) => expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();

export async function signIn(page, email, password = PASSWORD) {
  await fill(page, { 'E-mail': email, Password: password });
  await press(page, 'Sign in');
}

/** Lets someone else act between a tap and its write, so that no poll can see the change first. */
export function justBeforeWrite(page, address, interfere) {
  return page.route(address, async (route) => {
    if (route.request().method() !== 'GET') await interfere();
    await route.continue();
  });
}
