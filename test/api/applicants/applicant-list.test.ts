import { randomUUID } from 'node:crypto';

import { searchApplicants } from '@hirebell/contracts/applicant-search';
import { applicantSortSchema, stageSchema } from '@hirebell/contracts/applicants';
import { rebuildSearchTextTask } from '@hirebell/server/modules/applicants/search-text-rebuild';
import { enqueueTasks } from '@hirebell/server/platform/tasks/task';
import { parse as parseCsv } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft } from '../../support/factories';
import { insertSyntheticApplicants, SYNTHETIC_SOURCE_IDS } from '../../support/synthetic-applicants';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

const owner = await createTestCompany(environment, { card: null });
const members = [owner, await createTestMember(environment, owner), await createTestMember(environment, owner)];

async function createPopulatedJob(count) {
  const { id: jobId, companyId } = await createTestDraft(owner);
  const options = { companyId, jobId, memberIds: members.map(({ user }) => user.id), count, seed: count };
  return { jobId, applicants: await insertSyntheticApplicants(environment.server.context.database, options) };
}

async function fetchAllPages(member, jobId, query) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await member.api.get(
      `/jobs/${jobId}/applicants?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

async function fetchCsv(jobId) {
  const response = await fetch(`${environment.backendUrl}/jobs/${jobId}/applicants.csv`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  const content = Buffer.from(await response.arrayBuffer());
  // A spreadsheet ends a row at an unquoted line feed too.
  return { content, records: parseCsv(content, { bom: true, columns: true, record_delimiter: ['\r\n', '\n'] }) };
}

describe('against an in-memory reference', async () => {
  const populatedJobs = [await createPopulatedJob(600), await createPopulatedJob(25)];
  const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

  function calculateAverage({ ratings }) {
    const stars = Object.values(ratings);
    return stars.length > 0 ? stars.reduce((sum, value) => sum + value) / stars.length : null;
  }

  const compareIds = (first, second) => (first.id < second.id ? -1 : 1);
  const compareDates = (first, second) => first.appliedAt - second.appliedAt || compareIds(first, second);
  const comparators = {
    oldest: compareDates,
    newest: (first, second) => compareDates(second, first),
    rating: (first, second) => calculateAverage(second) - calculateAverage(first) || compareDates(second, first),
    name: (first, second) => nameCollator.compare(first.name, second.name) || compareIds(first, second),
    // Nobody here has an interview time.
    interview: (first, second) => comparators.name(first, second),
  };

  function splitWords(text) {
    return (
      text
        .normalize('NFD')
        .replace(/\p{M}/gu, '')
        .toLowerCase()
        .match(/[a-z]+/g) ?? []
    );
  }

  function matchesQuery(
    applicant,
    userId,
    { stage, minRating = 0, sourceBoardId, hasCoverLetter, unread, search = '' },
  ) {
    const words = splitWords(applicant.name);
    return (
      [undefined, applicant.stage].includes(stage) &&
      [undefined, applicant.sourceBoardId].includes(sourceBoardId) &&
      [undefined, applicant.coverLetter !== null].includes(hasCoverLetter) &&
      [undefined, applicant.unreadBy.includes(userId)].includes(unread) &&
      (calculateAverage(applicant) ?? 0) >= minRating &&
      splitWords(search).every((prefix) => words.some((word) => word.startsWith(prefix)))
    );
  }

  const filterArbitraries = {
    stage: fc.constantFrom(...stageSchema.options),
    minRating: fc.constantFrom(1, 2, 3, 3.5, 4, 5),
    sourceBoardId: fc.constantFrom(...SYNTHETIC_SOURCE_IDS, 'unused-board'),
    hasCoverLetter: fc.boolean(),
    unread: fc.boolean(),
    search: fc.constantFrom('a', 'K', 'ma', 'JOSÉ', 'zoe', 'nguyen', 'co', 'd l', 'Sam Chen', 'absent'),
  };
  // Few filters at a time, so that most results are not empty.
  const queryArbitrary = fc
    .tuple(
      fc.record({ sort: fc.constantFrom(...applicantSortSchema.options), limit: fc.integer({ min: 7, max: 100 }) }),
      fc.record(filterArbitraries),
      fc.oneof(
        fc.subarray(Object.keys(filterArbitraries), { maxLength: 2 }),
        fc.subarray(Object.keys(filterArbitraries)),
      ),
    )
    .map(([paging, filters, names]) => ({
      ...paging,
      ...Object.fromEntries(names.map((name) => [name, filters[name]])),
    }));

  test(
    'every sort and filter returns the same applicants in the same order, across pages',
    { timeout: 240_000 },
    async () => {
      const property = fc.asyncProperty(fc.nat(1), fc.nat(2), queryArbitrary, async (jobIndex, memberIndex, query) => {
        const { jobId, applicants } = populatedJobs[jobIndex];
        const userId = members[memberIndex].user.id;
        const expectedRows = applicants
          .filter((applicant) => matchesQuery(applicant, userId, query))
          .sort(comparators[query.sort])
          .map((applicant) => [
            applicant.id,
            calculateAverage(applicant),
            applicant.ratings[userId] ?? null,
            applicant.unreadBy.includes(userId),
          ]);

        const items = await fetchAllPages(members[memberIndex], jobId, query);
        expect(items.map((item) => [item.id, item.averageRating, item.myRating, item.unread])).toEqual(expectedRows);
      });
      await fc.assert(property, { seed: 20270107, numRuns: 500 });
    },
  );

  test('the counts per stage, per source and unread are equal', async () => {
    const { jobId, applicants } = populatedJobs[0];
    const countMatches = (name, value) => applicants.filter((applicant) => applicant[name] === value).length;
    const unread = applicants.filter(({ unreadBy }) => unreadBy.includes(owner.user.id)).length;

    const { sources, ...counts } = await owner.api.get(`/jobs/${jobId}/applicants/counts`);
    expect(counts).toEqual({
      total: 600,
      lastSubmittedAt: applicants.toSorted(compareDates).at(-1).appliedAt.toISOString(),
      unread,
      stages: Object.fromEntries(stageSchema.options.map((stage) => [stage, countMatches('stage', stage)])),
    });
    expect(new Map(sources.map(({ id, count }) => [id, count]))).toEqual(
      new Map(SYNTHETIC_SOURCE_IDS.map((id) => [id, countMatches('sourceBoardId', id)])),
    );
    expect(await owner.api.get(`/jobs/${jobId}`)).toMatchObject({ applicantCount: 600, newApplicantCount: unread });
  });

  test('the export holds every applicant once, oldest first', async () => {
    const { jobId, applicants } = populatedJobs[0];
    expect((await fetchCsv(jobId)).records.map((record) => record.Email)).toEqual(
      [...applicants].sort(compareDates).map(({ email }) => email),
    );
  });

  test.each(['limit=101', 'sort=salary', 'minRating=6', 'unread=maybe', 'sourceBoardId=é', 'cursor=abc'])(
    'the query %s answers 400 and names the parameter',
    async (query) => {
      const { status, body } = await owner.api.sendRequest(
        'GET',
        `/jobs/${populatedJobs[0].jobId}/applicants?${query}`,
      );
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [query.split('=')[0]]]);
    },
  );
});

test('the rebuild task recomputes the search text of every applicant, across batches', async () => {
  const { context } = environment.server;
  const { jobId } = await createPopulatedJob(450);
  await context.database.updateTable('applicants').set({ searchText: '' }).where('jobId', '=', jobId).execute();
  await enqueueTasks(context, rebuildSearchTextTask, [{ afterId: '' }]);
  await waitForIdleTasks(environment);
  expect(await fetchAllPages(owner, jobId, { search: '@example.com' })).toHaveLength(450);
});

describe('names', async () => {
  const SORTED_NAMES = [
    'Cher',
    'Connor',
    "D'Andre",
    'de la Cruz',
    'Émile Zola-Park',
    'Kaʻiulani',
    'Łukasz',
    "Mia Smith-O'Neil",
    'Nguyễn Thị An',
    'O’Neil',
    '李娜',
  ];
  const CONTACT_FIELDS = {
    Cher: { phone: '303-555-0142' },
    Kaʻiulani: { phone: '(808) 555-0177', email: 'wave.rider99@gmail.com' },
    Łukasz: { phone: '+44 20 7946 0958', email: 'lk@comcast.net' },
  };
  const job = await createTestDraft(owner);
  for (const [index, name] of [...SORTED_NAMES].reverse().entries()) {
    await createTestApplicant(environment, job, {
      name,
      email: `${'x'.repeat(index + 1)}y@example.com`,
      ...CONTACT_FIELDS[name],
    });
  }

  test('are stored, sorted and exported unchanged', async () => {
    expect((await fetchAllPages(owner, job.id, { sort: 'name', limit: 1 })).map(({ name }) => name)).toEqual(
      SORTED_NAMES,
    );
    expect(new Set((await fetchCsv(job.id)).records.map((record) => record.Name))).toEqual(new Set(SORTED_NAMES));
  });

  test.each([
    ...SORTED_NAMES.filter((name) => name !== 'O’Neil').map((name) => [name, [name]]),
    ['d’andre', ["D'Andre"]],
    ['dandre', ["D'Andre"]],
    ...['oneil', "o'neil", 'O’Neil', 'neil'].map((search) => [search, ["Mia Smith-O'Neil", 'O’Neil']]),
    ['smith-oneil', ["Mia Smith-O'Neil"]],
    ['smithoneil', ["Mia Smith-O'Neil"]],
    ['co', ['Connor']],
    ['com', []],
    ['g', []],
    ...[
      'gmail',
      'gmail.com',
      '@gm',
      'rider',
      'waverider99',
      '<Wave.Rider99@gmail.com>',
      '5550177',
      '555-0177',
      '８０８',
    ].map((search) => [search, ['Kaʻiulani']]),
    ['+44 (0)20 7946 0958', ['Łukasz']],
    ["ka'iulani", ['Kaʻiulani']],
    ['kaiulani', ['Kaʻiulani']],
    ['an nguyen', ['Nguyễn Thị An']],
    ['lukasz', ['Łukasz']],
    ['park', ['Émile Zola-Park']],
    ['娜', ['李娜']],
    ['XY@example.com', ['李娜']],
    ['(303) 555-0142', ['Cher']],
    ['+1 303 555 0142', ['Cher']],
    ['3035550142', ['Cher']],
    ['0142', ['Cher']],
    ['%', []],
    ['_@_', []],
  ])('the search %j finds %j, on the server and on the device', async (search, expectedNames) => {
    expect((await fetchAllPages(owner, job.id, { search, sort: 'name' })).map(({ name }) => name)).toEqual(
      expectedNames,
    );
    const cachedRows = await fetchAllPages(owner, job.id, { sort: 'name' });
    expect(searchApplicants(cachedRows, search).map(({ name }) => name)).toEqual(expectedNames);
  });
});

test('an empty query parameter counts as absent', async () => {
  const { jobId } = await createPopulatedJob(3);
  const query = { sort: '', stage: '', minRating: '', sourceBoardId: '', unread: '', limit: '' };
  expect(await fetchAllPages(owner, jobId, query)).toHaveLength(3);
});

test('the export is UTF-8 with a byte order mark, keeps formulas as text and uses the company time zone', async () => {
  const question = { id: randomUUID(), type: 'short_text', prompt: 'When, "roughly", can you start?' };
  const job = await createTestDraft(owner, { screeningQuestions: [question] });
  const year = environment.clock.now().getUTCFullYear();
  const originalTime = environment.clock.now();
  environment.clock.freezeTime(new Date(`${year}-08-14T02:30:00Z`));
  const { id } = await createTestApplicant(environment, job, {
    name: '=1+1',
    email: 'formula@example.com',
    phone: '+13035550142',
    coverLetter: 'Line one\nLine two',
    answers: { [question.id]: '@SUM(A1)' },
  });
  environment.clock.freezeTime(originalTime);
  environment.clock.resumeTime();
  await owner.api.put(`/applicants/${id}/rating`, { stars: 4 });
  await owner.api.post(`/applicants/${id}/notes`, { id: randomUUID(), body: 'Calm, kind' });

  const { content, records } = await fetchCsv(job.id);
  expect(content.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(records).toEqual([
    {
      Name: "'=1+1",
      Email: 'formula@example.com',
      Phone: '(303) 555-0142',
      Stage: 'New',
      'Average rating': '4.00',
      Ratings: '1',
      Source: 'Hirebell',
      Applied: `${year}-08-13 20:30`,
      Résumé: '',
      [question.prompt]: "'@SUM(A1)",
      'Cover letter': 'Line one\nLine two',
      Notes: 'Maya Okafor: Calm, kind',
    },
  ]);
});
