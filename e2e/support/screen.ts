import { test } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const press = (page, name) => button(page, name).click();
export const choose = (page, name) => page.getByRole('radio', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The screen on show. The ones behind it stay in the page. */
export const screen = (page) => page.getByRole('main');
export const shown = (page, testId) => screen(page).getByTestId(testId);

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function fill(page, fields) {
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
}

/** Picks from the list behind a field such as Dealer. */
export async function pick(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

/** An instant as a date and time field takes it. The browsers are set to UTC. */
export const typedTime = (instant) => instant.slice(0, 16);

/** Leaves a screenshot in the test's output folder. */
export const look = (page, name) => page.screenshot({ path: test.info().outputPath(`${name}.png`) });

export async function moreActions(page, action) {
  await press(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
