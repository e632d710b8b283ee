import { PASSWORD } from '../support/furnish';

export const allowed = {
  anyone: ['GET /setup', 'POST /auth/signup', 'POST /auth/login', 'POST /auth/reset', 'POST /auth/set-password'],
  members: ['POST /auth/logout', 'GET /me', 'PATCH /me', 'POST /organisation'],
  staff: ['GET /members'],
  admin: ['POST /members', 'PATCH /members/{id}'],
};

export const rights = {
  accounts: ['', '', ''],
  idempotency_keys: ['', '', ''],
  members: ['RIU', 'RU', 'rU'],
  organisations: ['R', 'R', 'R'],
  password_links: ['', '', ''],
  sign_ins: ['', '', ''],
  strikes: ['', '', ''],
};

export async function fill({ manager, dealer }) {
  return {
    ids: { members: manager.id },
    values: {
      ...{ email: 'new@example.com', password: PASSWORD, displayName: 'New', token: 'none', setupCode: 'none' },
      ...{ name: 'Annex', currency: 'USD', role: 'manager', active: true, pushToken: 'phone', dealerId: dealer.id },
    },
  };
}
