import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { moneyFormat } from '@/utils/formatMoney';
import { expectScreen, press, signInAs } from './support/app';
import { openLink } from './support/phone';
import { asAdmin, newMember } from './support/site';

it('says that mail is not set up, and that a test mail reached nobody', async () => {
  const manager = await newMember('manager');
  await signInAs(manager);
  openLink('lotkeeper://mail');
  await expectScreen('Mails');
  expect(screen.getByRole('heading', { name: 'Mail is not set up' })).toBeOnTheScreen();
  await press('Send a test');
  await screen.findByText(`No mail server is set up, so nothing was sent to ${manager.email}.`);
});

it("shows this month's earnings, and twelve months as bars and as rows", async () => {
  await signInAs(await newMember('manager'));
  openLink('lotkeeper://report');
  await expectScreen('Report');
  const chart = screen.getByRole('img', { name: /Earned and received/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(chart.findAllByType(Rect)).toHaveLength(24);
  expect(screen.getAllByTestId('report-row')).toHaveLength(12);

  const { items } = await asAdmin('GET', '/reports/months');
  expect(screen.getAllByTestId('report-row')[11]).toHaveTextContent(moneyFormat('USD')(items[0].earned), {
    exact: false,
  });
  expect(screen.getByTestId('tile-earned')).toHaveTextContent(/\$[1-9][\d,]*\.\d\d/);
});
