import { hash } from 'node:crypto';

import { createSearchText, createWordList } from '@hirebell/contracts/applicant-search';
import { JOB_TEMPLATES } from '@hirebell/contracts/templates/catalog';
import { sql } from 'kysely';

const BATCH_SIZE = 2000;
const APPLICATION_PERIOD_MS = 20 * 24 * 60 * 60 * 1000;

const FIRST_NAMES =
  `Aaliyah Amir Ana Ben Bianca Carlos Chloé Dana Diego Élodie Emma Farah Grace Hana Ivan Jamal José Kai
  Lena Liam Maria Mateo Nadia Noah Olga Omar Priya Quinn Rosa Sam Sofia Theo Uma Victor Wen Yusuf Zoë`.split(/\s+/);
const LAST_NAMES =
  `Abbott Adeyemi Álvarez Baker Bianchi Chen Cohen Davis Dubois Evans Fischer García Haddad Ito Jensen Kaur
  Kim Kowalski Larsen Lopez Müller Murphy Nguyễn Novak Okafor Patel Reyes Rossi Silva Tanaka Usman Walker Young`.split(
    /\s+/,
  );

// A repeated entry is more frequent.
const STAGES =
  'new new new new new new new new reviewing reviewing rejected rejected rejected interview offer hired'.split(' ');
export const SYNTHETIC_SOURCE_IDS = [
  'hirebell',
  'alderway-jobs',
  'brambleton-careers',
  'cobblegate-shift-board',
  'flyer',
  'dunmarrow-classifieds',
  'share',
  'walk-in',
];

/** Returns a deterministic source of up to 16 numbers in [0, 1) for `key`. */
function createRandomSource(key) {
  const digest = hash('sha512', key, 'buffer');
  let wordIndex = 0;
  return () => digest.readUInt32BE(4 * wordIndex++) / 2 ** 32;
}

function createUuid(key) {
  return hash('md5', key).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

function createApplicant({ jobId, memberIds, count, seed, latestTime }, index) {
  const getRandom = createRandomSource(`${seed}:${index}`);
  const pickItem = (items, skew = 1) => items[Math.floor(getRandom() ** skew * items.length)];
  const name = `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)}`;
  const mailbox = name
    .normalize('NFD')
    .toLowerCase()
    .replace(' ', '.')
    .replace(/[^a-z.]/g, '');
  const lineNumber = getRandom() < 0.8 ? String(Math.floor(getRandom() * 10_000)).padStart(4, '0') : null;
  const isRated = getRandom() < 0.35;

  const ratings = {};
  const unreadBy = [];
  memberIds.forEach((memberId, memberIndex) => {
    const getMemberRandom = createRandomSource(`${seed}:${index}:${memberIndex}`);
    if (isRated && getMemberRandom() < 0.8) ratings[memberId] = 1 + Math.floor(getMemberRandom() * 5);
    else if (getMemberRandom() < 0.6) unreadBy.push(memberId);
  });

  return {
    id: createUuid(`${jobId}:${seed}:${index}`),
    jobId,
    name,
    email: `${mailbox}.${seed}.${index}@example.com`,
    phone: lineNumber && `+1303555${lineNumber}`,
    formattedPhone: lineNumber && `(303) 555-${lineNumber}`,
    coverLetter: getRandom() < 0.4 ? 'I have two years behind a counter and can start next week. '.repeat(6) : null,
    sourceBoardId: pickItem(SYNTHETIC_SOURCE_IDS, 2),
    stage: pickItem(STAGES),
    // There are `count` distinct times, so some applicants share one.
    appliedAt: new Date(latestTime - Math.floor(getRandom() * count) * Math.floor(APPLICATION_PERIOD_MS / count)),
    ratings,
    unreadBy,
    note: isRated && memberIds.length > 0 && getRandom() < 0.5 ? 'Friendly on the phone. Free on weekends.' : null,
  };
}

/** As long as the word list of a full one-page résumé. */
const RESUME_WORDS = createWordList(JOB_TEMPLATES.flatMap(({ duties }) => duties).join(' ')).slice(0, 2000);

async function insertRows(database, table, rows) {
  if (rows.length === 0) return;
  const target = sql.raw(`${table} (${Object.keys(rows[0]).join(', ')})`);
  await sql`INSERT INTO ${target} VALUES ${sql.val(rows.map(Object.values))}`.execute(database);
}

async function insertBatch(database, { companyId, jobId, memberIds, resume = null, hasWordLists }, applicants) {
  const rows = applicants.map(({ ratings, unreadBy: _unreadBy, note: _note, ...columns }) => ({
    ...columns,
    companyId,
    answers: '[]',
    resume: resume && JSON.stringify(resume),
    submittedAt: columns.appliedAt,
    searchText: createSearchText(columns),
    ratingSum: Object.values(ratings).reduce((sum, stars) => sum + stars, 0),
    ratingCount: Object.keys(ratings).length,
  }));
  const markRows = applicants.flatMap(({ id, unreadBy }) =>
    unreadBy.map((userId) => ({ userId, jobId, applicantId: id })),
  );
  const ratingRows = applicants.flatMap(({ id, ratings, appliedAt }) =>
    Object.entries(ratings).map(([userId, stars]) => ({ applicantId: id, userId, stars, updatedAt: appliedAt })),
  );
  const noteRows = applicants
    .filter(({ note }) => note)
    .map(({ id, note, appliedAt }) => ({
      id,
      applicantId: id,
      authorId: memberIds[0],
      body: note,
      createdAt: appliedAt,
    }));
  await insertRows(database, 'applicants', rows);
  if (hasWordLists) {
    const wordRows = applicants.map(({ id, coverLetter }) => ({
      jobId,
      applicantId: id,
      formWords: createWordList(coverLetter ?? ''),
      resumeWords: RESUME_WORDS,
    }));
    await insertRows(database, 'applicant_words', wordRows);
  }
  await insertRows(database, 'unread_applicants', markRows);
  await insertRows(database, 'ratings', ratingRows);
  await insertRows(database, 'notes', noteRows);
}

/**
 * Inserts `count` applicants with stages, ratings, notes and unread marks, and returns them. A `seed` determines the
 * people, so use it once per job. All share the optional stored document `resume`. No push is queued.
 * `hasWordLists` gives each the searchable words of a résumé.
 */
export async function insertSyntheticApplicants(database, { seed = 1, latestTime = Date.now(), ...options }) {
  const applicants = Array.from({ length: options.count }, (_, index) =>
    createApplicant({ ...options, seed, latestTime }, index),
  );
  // Inserting in primary-key order is faster once a job outgrows the buffer pool.
  const sortedApplicants = applicants.toSorted((first, second) => (first.id < second.id ? -1 : 1));
  for (let start = 0; start < applicants.length; start += BATCH_SIZE) {
    const batch = sortedApplicants.slice(start, start + BATCH_SIZE);
    await database.transaction().execute((transaction) => insertBatch(transaction, options, batch));
  }
  return applicants;
}
