import { randomUUID } from 'node:crypto';

import { MAX_SAVED_REPLIES } from '@hirebell/contracts/saved-replies';
import { afterAll, expect, test } from 'vitest';

import { createTestCompany } from '../../support/factories';
import { listTablesContaining } from '../../support/table-scan';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
afterAll(() => environment.stop());

const FIELDS = { title: 'Trial shift', body: 'Hi {First Name}, come and try the {job title} job.' };

const createOwner = () => createTestCompany(environment, { card: null });
const saveReply = ({ api }, fields = {}, id = randomUUID()) =>
  api.put(`/saved-replies/${id}`, { ...FIELDS, ...fields });
const listReplies = async ({ api }) => (await api.get('/saved-replies')).items;

test('any member creates, edits and deletes the company’s replies, and a replay is harmless', async () => {
  const owner = await createOwner();
  const member = await createTestMember(environment, owner);
  const { id } = await saveReply(member);
  await saveReply(member, {}, id);
  const decline = await saveReply(owner, { title: ' Filled ', isDecline: true });
  expect(await listReplies(owner)).toEqual([
    { ...decline, title: 'Filled', isDecline: true },
    { ...FIELDS, id, isDecline: false },
  ]);

  await saveReply(owner, { body: 'Come at 9.' }, id);
  for (const { api } of [member, owner]) await api.delete(`/saved-replies/${decline.id}`);
  expect(await listReplies(member)).toMatchObject([{ id, body: 'Come at 9.' }]);
});

test('another company can neither read nor change a reply, and closing its own deletes it', async () => {
  const [owner, otherOwner] = [await createOwner(), await createOwner()];
  const reply = await saveReply(owner);
  expect(await listReplies(otherOwner)).toEqual([]);
  await saveReply(otherOwner, { body: 'Changed' }, reply.id);
  await otherOwner.api.delete(`/saved-replies/${reply.id}`);
  expect(await listReplies(owner)).toEqual([reply]);

  await owner.api.delete('/company', { password: owner.password });
  await waitForIdleTasks(environment);
  expect(await listTablesContaining(environment, reply.id)).toEqual([]);
});

test('invalid fields and a reply over the limit are refused', async () => {
  const owner = await createOwner();
  await expect(saveReply(owner, { title: ' ' })).rejects.toThrow('Give it a short name.');
  await expect(saveReply(owner, { body: 'Hi {last name}' })).rejects.toThrow('We can only fill in');

  await Promise.allSettled(Array.from({ length: MAX_SAVED_REPLIES + 2 }, () => saveReply(owner)));
  const replies = await listReplies(owner);
  expect(replies).toHaveLength(MAX_SAVED_REPLIES);
  await expect(saveReply(owner)).rejects.toThrow(/answered 409.*too_many_replies/);
  expect(await saveReply(owner, { title: 'Edited' }, replies[0].id)).toMatchObject({ title: 'Edited' });
});
