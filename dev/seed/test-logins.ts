const password = 'larkspur-coffee';

export const TEST_LOGINS = {
  owner: { name: 'Maya Okafor', email: 'maya@larkspur.test', password },
  member: { name: 'Jonas Weber', email: 'jonas@larkspur.test', password },
};

export type CafeLogins = typeof TEST_LOGINS;
