import { PASSWORD } from '../support/furnish';

export const allowed = {
  anyone: [
    'GET /setup',
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/reset',
    'POST /auth/link',
    'POST /auth/set-password',
  ],
  members: ['POST /auth/logout', 'GET /me', 'PATCH /me', 'POST /organisation', 'GET /dealers', 'GET /time-zones'],
  staff: ['GET /members', 'POST /dealers', 'PATCH /dealers/{id}'],
  admin: ['POST /members', 'PATCH /members/{id}', 'POST /members/{id}/link', 'PATCH /organisation'],
};

export const rights = {
  accounts: ['', '', ''],
  dealers: ['RIU', 'RIU', 'r'],
  idempotency_keys: ['', '', ''],
  members: ['RIU', 'RU', 'rU'],
  organisations: ['RU', 'R', 'R'],
  password_links: ['', '', ''],
  sign_ins: ['', '', ''],
  strikes: ['', '', ''],
};

export async function fill({ manager, dealer }) {
  return {
    ids: { members: manager.id, dealers: dealer.id },
    values: {
      ...{ email: 'new@example.com', password: PASSWORD, displayName: 'New', token: 'none', setupCode: 'none' },
      ...{ name: 'Annex', currency: 'USD', role: 'manager', active: true, pushToken: 'phone', dealerId: dealer.id },
    },
    calls: {
      'POST /members': { body: { email: 'new@example.com', role: 'dealer', dealerId: dealer.id } },
      'PATCH /members/{id}': { body: { displayName: 'Floor desk', role: 'manager', active: true } },
      'POST /dealers': { body: { name: 'Corner Cars' } },
      'PATCH /dealers/{id}': { body: { email: 'accounts@example.com' } },
      'PATCH /organisation': { body: { paymentDays: 14 } },
    },
  };
}
