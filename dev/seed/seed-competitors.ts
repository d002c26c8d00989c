import { TEST_CARD_NUMBERS } from '../../test/fake-payment-gateway';
import type { Environment } from '../environment';
import { DENVER_ADDRESS, publishJob, saveCard, signUpUser } from './seed-actions';
import { TEST_LOGINS } from './test-logins';

/** The editor shows the usual pay for a role once five other companies advertise it. */
export const COMPETITORS = [
  { companyName: 'Juniper Market', email: 'owner@juniper.test', title: 'Cashier', payMin: 1950, payMax: 2100 },
  { companyName: 'Foxglove Books', email: 'owner@foxglove.test', title: 'Weekend Cashier', payMin: 2000, payMax: 2000 },
  { companyName: 'Tamarack Hardware', email: 'owner@tamarack.test', title: 'Cashier', payMin: 2050, payMax: 2300 },
  { companyName: 'Sorrel Deli', email: 'owner@sorrel.test', title: 'Morning Cashier', payMin: 2000, payMax: 2200 },
  {
    companyName: 'Bluestem Garden',
    email: 'owner@bluestem.test',
    title: 'Seasonal Cashier',
    payMin: 1975,
    payMax: 2150,
  },
];

export async function seedCompetitors(environment: Environment): Promise<void> {
  await Promise.all(
    COMPETITORS.map(async ({ companyName, email, ...jobFields }) => {
      const owner = await signUpUser(environment, { name: 'Sam Porter', email, password: TEST_LOGINS.owner.password });
      await owner.post('/company', { name: companyName, ...DENVER_ADDRESS });
      await saveCard(owner, TEST_CARD_NUMBERS.approved);
      await publishJob(owner, 'Cashier', { ...jobFields, benefits: ['paid_sick_leave'] });
    }),
  );
}
