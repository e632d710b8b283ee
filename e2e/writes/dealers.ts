import { asAdmin, listed } from '../support/admin-rows';
import { choose, press } from '../support/screen';
import type { WriteRow } from '../support/writes';

export default [
  asAdmin('POST /dealers', {
    at: () => 'new-dealer',
    typed: { 'Dealer name': 'Corner' },
    tap: 'Add dealer',
    saved: listed('/dealers?q=corner', { active: true }),
  }),
  asAdmin('POST /dealers', {
    at: ({ lot }) => `lots/${lot.id}/assign`,
    first: (page) => press(page, 'Dealer: choose'),
    typed: { Search: 'Dock' },
    tap: 'Add “Dock” as a dealer',
    saved: listed('/dealers?q=dock', { active: true }),
  }),
  asAdmin('PATCH /dealers/:id', {
    at: ({ rival }) => `dealers/${rival.id}/details`,
    typed: { 'Dealer name': 'Bay' },
    tap: 'Save',
    saved: listed('/dealers', { name: 'Bay' }),
  }),
  asAdmin('PATCH /dealers/:id', {
    at: ({ rival }) => `dealers/${rival.id}/terms`,
    typed: { 'Included days': '3', 'Grace hours': '0', 'Rate per started day (USD)': '9' },
    tap: 'Save terms',
    saved: listed('/dealers', { terms: { includedDays: 3, graceHours: 0, rate: '9.00' } }),
  }),
  asAdmin('PATCH /dealers/:id', {
    at: ({ rival }) => `dealers/${rival.id}/terms`,
    tap: 'Remove its own terms',
    confirm: 'Remove',
    saved: listed('/dealers', { name: 'Bay', terms: null }),
  }),
  asAdmin('PATCH /dealers/:id', {
    at: ({ rival }) => `dealers/${rival.id}`,
    first: (page) => choose(page, 'People and terms'),
    tap: 'Make inactive',
    confirm: 'Make inactive',
    saved: listed('/dealers', { active: false }),
  }),
] satisfies WriteRow[];
