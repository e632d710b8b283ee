import { asAdmin, listed } from '../support/admin-rows';
import { expect } from '../support/fixtures';
import { choose } from '../support/screen';
import type { WriteRow } from '../support/writes';

const inMe =
  (part) =>
  async ({ admin }) =>
    expect(await admin.get('/me')).toMatchObject(part);

const rivalsPage = ({ rival }) => `users/${rival.id}`;

export default [
  asAdmin('PATCH /organisation', {
    at: () => 'dashboard',
    tap: 'Use UTC',
    saved: inMe({ organisation: { timeZoneChosen: true } }),
  }),
  asAdmin('PATCH /organisation', {
    at: () => 'organisation',
    typed: { 'Days to pay': '14' },
    tap: 'Save',
    saved: inMe({ organisation: { paymentDays: 14 } }),
  }),
  asAdmin('PATCH /me', {
    at: () => 'settings',
    typed: { Name: 'Owner' },
    tap: 'Save name',
    saved: inMe({ member: { displayName: 'Owner' } }),
  }),
  {
    control: 'The mail switch',
    route: 'PATCH /me',
    arrange: async ({ site, open }) => ({
      tap: (await open(site.dealer, 'settings')).getByRole('switch', { name: 'Mail' }),
      saved: () => listed('/members', { mailOn: false })(site),
    }),
  },
  asAdmin('POST /members', {
    at: () => 'invite',
    typed: { 'E-mail': 'new@example.com' },
    tap: 'Send invitation',
    saved: listed('/members', { accepted: false }),
  }),
  asAdmin('POST /members', {
    async at({ admin }) {
      const { id } = (await admin.all('/members')).find(({ accepted }) => !accepted);
      await admin.patch(`/members/${id}`, { email: 'corrected@example.com' });
      return `users/${id}`;
    },
    tap: 'New invite link',
    saved: listed('/mails', { to: 'corrected@example.com' }),
  }),
  asAdmin('POST /members/:id/link', {
    at: rivalsPage,
    tap: 'New password link',
    saved: listed('/mails', { subject: 'Reset your Lotkeeper password' }),
  }),
  asAdmin('PATCH /members/:id', {
    at: rivalsPage,
    typed: { Name: 'Gate' },
    tap: 'Save',
    saved: listed('/members', { displayName: 'Gate' }),
  }),
  asAdmin('PATCH /members/:id', {
    at: rivalsPage,
    first: (page) => choose(page, 'Manager'),
    tap: 'Change role',
    confirm: 'Change role',
    saved: listed('/members', { displayName: 'Gate', role: 'manager' }),
  }),
  asAdmin('PATCH /members/:id', {
    at: rivalsPage,
    tap: 'Deactivate',
    confirm: 'Deactivate',
    saved: listed('/members', { active: false }),
  }),
  asAdmin('PATCH /members/:id', {
    at: rivalsPage,
    tap: 'Reactivate',
    saved: listed('/members', { displayName: 'Gate', active: true }),
  }),
] satisfies WriteRow[];
