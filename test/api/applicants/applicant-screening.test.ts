import { randomUUID } from 'node:crypto';

import { extractWordText } from '@hirebell/server/modules/documents/document-text';
import { Paragraph } from 'docx';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createDocx, createLegacyDoc, createPdf, createPhoto } from '../../support/document-fixtures';
import { createTestCompany, createTestDraft } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

const owner = await createTestCompany(environment, { card: null });
const weekends = { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', preferredAnswers: ['Yes'] };
const software = { id: randomUUID(), type: 'short_text', prompt: 'Which software do you know?' };

async function createJob() {
  const job = await createTestDraft(owner, { screeningQuestions: [weekends, software] });
  const listPath = `/jobs/${job.id}/applicants`;
  const listItems = async (query) => (await owner.api.get(`${listPath}?sort=name&${new URLSearchParams(query)}`)).items;
  return {
    listPath,
    listItems,
    listNames: async (query) => (await listItems(query)).map(({ name }) => name),
    addApplicant: (name, fields) =>
      createTestApplicant(environment, job, { name, email: `${name}@example.com`.toLowerCase(), ...fields }),
  };
}

const createResume = async (content) => ({ resume: { fileName: 'resume', content: await content } });

function findWordRow(applicantId) {
  const { database } = environment.server.context;
  return database.selectFrom('applicant_words').selectAll().where('applicantId', '=', applicantId).executeTakeFirst();
}

test('meetsRequirements excludes only a non-preferred answer, follows a new answer, and rejects nobody', async () => {
  const { listPath, listItems, listNames, addApplicant } = await createJob();
  await addApplicant('Ada', { answers: { [weekends.id]: 'Yes' } });
  const { email } = await addApplicant('Ben', { answers: { [weekends.id]: 'no' } });
  await addApplicant('Cleo');

  expect(await listNames({ meetsRequirements: true })).toEqual(['Ada', 'Cleo']);
  expect(await listItems({ meetsRequirements: false })).toMatchObject([
    { name: 'Ben', stage: 'new', meetsRequirements: false, answers: [{ answer: 'no' }, { answer: null }] },
  ]);
  const records = (await owner.api.get(`${listPath}.csv`)).trim().split('\r\n');
  expect(Object.fromEntries(records.map((record) => [record.split(',')[0], record.split(',').at(-3)]))).toEqual({
    Name: 'Meets requirements',
    Ada: 'Yes',
    Ben: 'No',
    Cleo: 'Unknown',
  });

  await addApplicant('Ben', { email, answers: { [weekends.id]: 'Yes' } });
  expect(await listNames({ meetsRequirements: false })).toEqual([]);
});

describe('search', () => {
  test('finds words of the cover letter, the answers and each résumé format', async () => {
    const { listNames, addApplicant } = await createJob();
    await addApplicant('Ada', { coverLetter: 'I drove FORKLIFTS at a café, with the same crew.' });
    await addApplicant('Ben', { answers: { [software.id]: 'QuickBooks, forklift scanners' } });
    await addApplicant(
      'Cleo',
      await createResume(createPdf((pdf) => pdf.text('Résumé\nCDL').addPage().text('Forklift'))),
    );
    await addApplicant('Dev', await createResume(createDocx([new Paragraph('Forklift/pallet jack')], 'Boulder')));
    await addApplicant('Esme', await createResume(createLegacyDoc('Forklift operator')));
    await addApplicant('Finn', await createResume(Buffer.from('forklift 叉车司机 finn@other.org')));
    await addApplicant('Sam', await createResume(createPhoto()));
    await (await createJob()).addApplicant('Gus', { coverLetter: 'forklift' });
    await waitForIdleTasks(environment);

    for (const [search, expectedNames] of [
      ['Forklift', ['Ada', 'Ben', 'Cleo', 'Dev', 'Esme', 'Finn']],
      ['cafe fork', ['Ada']],
      ['ben forklift', ['Ben']],
      ['resume cdl', ['Cleo']],
      ['pallet boulder', ['Dev']],
      ['叉车', ['Finn']],
      ['sam', ['Sam']],
      ['i', []],
      ['software', []],
      ['org', []],
      ['%', []],
    ])
      expect(await listNames({ search }), search).toEqual(expectedNames);
  });

  test('forgets a replaced résumé, another person’s words and a deleted applicant', async () => {
    const { listNames, addApplicant } = await createJob();
    const { id, email } = await addApplicant('Ada', await createResume(Buffer.from('welding')));
    await addApplicant('Ada', { email, ...(await createResume(Buffer.from('baking'))) });
    await addApplicant('Ada', { email, coverLetter: 'sourdough' });
    await waitForIdleTasks(environment);
    expect(await listNames({ search: 'welding' })).toEqual([]);
    expect(await listNames({ search: 'baking sourdough' })).toEqual(['Ada']);

    await addApplicant('Luis', { email });
    for (const search of ['baking', 'sourdough']) expect(await listNames({ search })).toEqual([]);
    await owner.api.delete(`/applicants/${id}`);
    expect(await findWordRow(id)).toBeUndefined();
  });

  test('extracts a résumé while the viewer’s converter is full', async () => {
    const openStalledContent = () => new Promise(() => undefined);
    const conversions = Array.from({ length: 5 }, () => extractWordText(openStalledContent));
    await expect(Promise.race(conversions)).rejects.toMatchObject({ code: 'converter_busy' });

    const { listNames, addApplicant } = await createJob();
    await addApplicant('Ada', await createResume(createLegacyDoc('Welding')));
    await waitForIdleTasks(environment);
    expect(await listNames({ search: 'weld' })).toEqual(['Ada']);
  });

  test('keeps an application whose résumé cannot be parsed, and bounds a long one', async () => {
    const { listNames, addApplicant } = await createJob();
    const files = {
      Cyclic: createLegacyDoc('forklift', { isCyclic: true }),
      Damaged: Buffer.from('%PDF-1.7 forklift'),
      Encrypted: createPdf((pdf) => pdf.text('forklift'), { userPassword: 'secret' }),
    };
    for (const [name, content] of Object.entries(files))
      await addApplicant(name, { coverLetter: 'barista', ...(await createResume(content)) });
    const longText = `forklift ${Array.from({ length: 30_000 }, (_value, index) => index).join(' ')}`;
    const { id } = await addApplicant('Long', await createResume(Buffer.from(longText)));
    await waitForIdleTasks(environment);

    expect(await listNames({ search: 'barista' })).toEqual(Object.keys(files));
    expect(await listNames({ search: 'forklift' })).toEqual(['Long']);
    expect((await findWordRow(id)).resumeWords.length).toBeLessThanOrEqual(4001);
    const { database } = environment.server.context;
    expect(await database.selectFrom('tasks').selectAll().where('queue', '=', 'documents').execute()).toEqual([]);
  });
});
