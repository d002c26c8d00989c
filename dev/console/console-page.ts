import { lightColors, renderBrandMarkSvg } from '@hirebell/contracts/design-tokens';
import { formatMoney } from '@hirebell/contracts/money';
import type { HttpApp } from '@hirebell/server/platform/server-module';
import { Eta } from 'eta';

import { TEST_CARD_NUMBERS } from '../../test/fake-payment-gateway';
import { responseModeSchema } from '../boards/fake-boards';
import type { Environment } from '../environment';
import { TEST_LOGINS } from '../seed/test-logins';

const MAX_LISTED_ROWS = 30;

const templateEngine = new Eta({ views: import.meta.dirname });

function listNewestFirst<Row>(rows: Row[]): Row[] {
  return rows.slice(-MAX_LISTED_ROWS).reverse();
}

export function registerConsolePage(app: HttpApp, environment: Environment): void {
  const { boards, clock, smtpSink, pushService, paymentGateway } = environment;

  app.get('/', async (_request, reply) => {
    const { database, settings } = environment.server.context;
    const liveJobs = await database
      .selectFrom('jobs')
      .innerJoin('companies', 'companies.id', 'jobs.companyId')
      .select(['jobs.id', 'title', 'name as companyName'])
      .where('status', '=', 'live')
      .orderBy('postedAt', 'desc')
      .limit(MAX_LISTED_ROWS)
      .execute();

    return reply.type('text/html; charset=utf-8').send(
      templateEngine.render('console', {
        settings,
        liveJobs,
        formatMoney,
        colors: lightColors,
        brandMarkSvg: renderBrandMarkSvg(),
        logins: TEST_LOGINS,
        cardNumbers: TEST_CARD_NUMBERS,
        now: clock.now(),
        boards: [...boards.catalog.values()].map((board) => ({
          ...board,
          responseMode: boards.getResponseMode(board.id),
        })),
        responseModes: responseModeSchema.options,
        mails: listNewestFirst(smtpSink.mails),
        pushes: listNewestFirst(pushService.sentPushes),
        challenges: listNewestFirst(paymentGateway.listChallenges()),
        charges: listNewestFirst(paymentGateway.listCharges()),
      }),
    );
  });
}
