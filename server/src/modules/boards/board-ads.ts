import { requiresOwnerEmail } from '../../adapters/board-catalog';
import type { BoardAd } from '../../adapters/board-client';
import type { Context, ServerSettings } from '../../platform/context';
import {
  COMPANY_ADDRESS_COLUMNS,
  getCompanyPageUrl,
  getJobPageUrl,
  getJobPostcode,
  getLogoUrl,
  JOB_TERM_COLUMNS,
  parseJobTerms,
  parsePublicQuestions,
  renderDescriptionHtml,
  renderTermsHtml,
} from '../ads';

/** Selects the ads that a board should show at `now`. One statement reads each text together with its revision. */
export function selectBoardAds({ database, boardCatalog }: Context, boardId: string, now: Date) {
  const board = boardCatalog.get(boardId);
  return database
    .selectFrom('jobs')
    .innerJoin('distributions', 'distributions.jobId', 'jobs.id')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['jobId', 'revision', 'distributions.status', 'shortCode', 'title', 'description', 'postedAt', 'expiresAt'])
    .select(['location', 'jobs.city', 'jobs.region', 'jobs.country', 'remote', 'employmentType'])
    .select(['payMin', 'payMax', 'payPeriod', 'jobs.currency', 'screeningQuestions'])
    .select(JOB_TERM_COLUMNS)
    .select(['jobs.companyId', 'companies.name as companyName', 'slug', 'logoId'])
    .select(COMPANY_ADDRESS_COLUMNS)
    .$narrowType<{ postedAt: Date; expiresAt: Date }>()
    .where('boardId', '=', boardId)
    .where('distributions.status', '!=', 'removed')
    .where('jobs.status', '=', 'live')
    .where('expiresAt', '>', now)
    .$if(board?.retired === true, (query) => query.where('firstLiveAt', 'is not', null))
    .$if(requiresOwnerEmail(board), (query) =>
      query
        .innerJoin('users', 'users.id', 'companies.ownerId')
        .select('users.email as ownerEmail')
        .where('emailVerifiedAt', 'is not', null),
    );
}

export type BoardAdRow = Awaited<ReturnType<ReturnType<typeof selectBoardAds>['executeTakeFirstOrThrow']>>;

export function mapBoardAd(settings: ServerSettings, boardId: string, row: BoardAdRow): BoardAd {
  const terms = parseJobTerms(row);
  return {
    title: row.title,
    description: row.description,
    descriptionHtml: renderDescriptionHtml(row.description) + renderTermsHtml(terms),
    location: row.location,
    city: row.city,
    region: row.region,
    postcode: getJobPostcode(row),
    country: row.country,
    remote: row.remote === 1,
    employmentType: row.employmentType,
    payMin: row.payMin,
    payMax: row.payMax,
    payPeriod: row.payPeriod,
    currency: row.currency,
    ...terms,
    screeningQuestions: parsePublicQuestions(row),
    company: {
      name: row.companyName,
      url: getCompanyPageUrl(settings, row.slug),
      logoUrl: getLogoUrl(settings, row.companyId, row.logoId),
    },
    url: getJobPageUrl(settings, row.slug, row.jobId, boardId),
    postedAt: row.postedAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

export function formatAdLocation({ city, region }: BoardAd): string {
  return region ? `${city}, ${region}` : city;
}
