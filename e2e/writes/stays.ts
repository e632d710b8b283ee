import { expect } from '../support/fixtures';
import { button, fill, pick, press } from '../support/screen';
import { dialog, HONDA } from '../support/steps';
import type { WriteRow } from '../support/writes';

const Reason = 'From the gate log';

/** A row for a page about a car in `label`. `saved` looks for exactly one event of its kind. */
function onStay(control, route, { label, page: address, event, prepare = undefined, enter = undefined }): WriteRow {
  return {
    control,
    route,
    async arrange({ site, open }) {
      const stay = await site.park(label, 218);
      const prepared = await prepare?.(site, stay);
      const page = await open(site.admin, address(prepared ?? stay));
      await enter?.(page);
      const kinds = async () => (await site.admin.get(`/assignments/${stay.id}`)).events.map(({ kind }) => kind);
      return {
        tap: button(page, control),
        saved: async () => expect((await kinds()).filter((kind) => kind === event)).toHaveLength(1),
      };
    },
  };
}

const its =
  (form) =>
  ({ id }) =>
    `assignments/${id}/${form}`;
const giveReason = (page) => fill(page, { Reason });

export default [
  onStay('Apply to 1 car', 'POST /assignments/corrections', {
    label: 'A1',
    prepare: ({ admin }, { lotId, terms }) => admin.patch(`/lots/${lotId}`, { terms: { ...terms, graceHours: 12 } }),
    page: () => 'correct-many/terms',
    enter: giveReason,
    event: 'terms_corrected',
  }),
  onStay('Move', 'POST /assignments/:id/move', {
    label: 'A2',
    page: its('move'),
    enter: (page) => pick(page, 'Move to', 'C4'),
    event: 'moved',
  }),
  onStay('Release and charge $45.00', 'POST /assignments/:id/release', {
    label: 'A3',
    page: its('release'),
    event: 'released',
  }),
  onStay('Mark sold and charge $45.00', 'POST /vehicles/:id/sell', {
    label: 'A4',
    prepare: ({ dealer }, { id }) => dealer.post('/vehicles', { vin: HONDA, assignmentId: id }),
    page: ({ id }) => `vehicles/${id}/sell`,
    event: 'sold',
  }),
  onStay('Correct the dealer', 'PATCH /assignments/:id', {
    label: 'B1',
    page: its('dealer'),
    enter: (page) => pick(page, 'Right dealer', 'Bay Autos').then(() => giveReason(page)),
    event: 'voided',
  }),
  onStay('Reopen the stay', 'POST /assignments/:id/reopen', {
    label: 'B2',
    prepare: (site, stay) => site.release(stay),
    page: its('reopen'),
    enter: giveReason,
    event: 'reopened',
  }),
  onStay('Void the stay', 'POST /assignments/:id/void', {
    label: 'B3',
    page: its('void'),
    enter: giveReason,
    event: 'voided',
  }),
  {
    control: 'Start recharging',
    route: 'PUT /assignments/:id/recharging',
    async arrange({ site, open }) {
      await site.admin.put(`/lots/${site.lot.id}/cells/3/1`, { isSpace: true, hasCharger: true });
      await site.park('C1');
      const page = await open(site.manager, `spaces/${site.spaces.C1}`);
      await press(page, 'More actions');
      return {
        tap: dialog(page).getByRole('button', { name: 'Start recharging' }),
        saved: async () => expect(await site.stateOf('C1')).toBe('recharging'),
      };
    },
  },
] satisfies WriteRow[];
