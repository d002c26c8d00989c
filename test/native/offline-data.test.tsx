import { randomUUID } from 'node:crypto';

import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findButton, findText, renderApp, screenData, WAIT_OPTIONS } from './support/render-app';

import { applicantReadWrite } from '@/lib/api/applicant-writes';
import { createApplicantQuery } from '@/lib/api/applicants';
import { contactWrite } from '@/lib/api/contact-write';
import { HttpRequestError } from '@/lib/api/http-error';
import { publishedEditWrite } from '@/lib/api/job-writes';
import { createJobQuery } from '@/lib/api/jobs';
import { bulkMessageWrite, messageWrite } from '@/lib/api/message-writes';
import { queryClient } from '@/lib/api/query-client';
import { stageWrite } from '@/lib/api/stage-write';
import { createInvitePreviewQuery } from '@/lib/api/team';
import { writeDefinitions } from '@/lib/api/write-definitions';
import { applyEditWrites } from '@/lib/jobs/queued-edits';
import { getCacheStorageKey } from '@/lib/offline/user-storage';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { writeStore } from '@/lib/offline/write-store';
import { restoreSession, startSession } from '@/lib/session/session';

const { owner } = screenData.sessions;
const { id: applicantId, jobId, name: applicantName } = screenData.applicant;
const serverError = new HttpRequestError(503, 'unavailable', 'The server is restarting');
const sendSpies = [];

function spyOnSend(definition) {
  const sendSpy = jest.spyOn(definition, 'send').mockResolvedValue(undefined);
  sendSpies.push(sendSpy);
  return sendSpy;
}

async function startOwnerSession() {
  await restoreSession(writeDefinitions);
  await startSession(owner);
}

afterEach(() => {
  for (const sendSpy of sendSpies.splice(0)) sendSpy.mockRestore();
});

test.each([
  ['a corrected address', contactWrite, { jobId, applicantId, applicantName, changes: { email: 'new@example.com' } }],
  ['a hire', stageWrite, { jobId, applicantIds: [applicantId], stage: 'hired' }],
])('a bulk message waits for the retry of %s, and another conversation does not', async (_name, write, payload) => {
  const sentTypes = [];
  for (const definition of [write, bulkMessageWrite, messageWrite])
    spyOnSend(definition).mockImplementation(async () => void sentTypes.push(definition.type));
  write.send.mockRejectedValueOnce(serverError);
  const content = { jobTitle: 'Barista', body: 'Hello' };
  await startOwnerSession();

  await enqueueWrite(write, payload);
  await enqueueWrite(bulkMessageWrite, { ...content, recipients: [{ applicantId, applicantName, messageId: 'id' }] });
  await enqueueWrite(messageWrite, { ...content, applicantId: randomUUID(), applicantName: 'Ada Obi' });

  await waitFor(() => expect(writeStore.getState()).toEqual([]), WAIT_OPTIONS);
  expect(sentTypes).toEqual([messageWrite.type, write.type, bulkMessageWrite.type]);
});

test('a record that the server has deleted leaves the stored cache', async () => {
  await startOwnerSession();
  const readCache = () => AsyncStorage.getItem(getCacheStorageKey(owner.user.id));
  const query = createApplicantQuery(randomUUID());
  queryClient.setQueryData(query.queryKey, screenData.applicant, { updatedAt: 1 });
  await waitFor(async () => expect(await readCache()).toContain(applicantName), WAIT_OPTIONS);

  await expect(queryClient.fetchQuery(query)).rejects.toMatchObject({ code: 'not_found' });

  await waitFor(async () => expect(await readCache()).not.toContain(applicantName), { timeout: 3000 });
});

test('a queued edit of a published ad that is not cached does not appear as a draft', async () => {
  await startOwnerSession();
  const base = await queryClient.fetchQuery(createJobQuery(jobId));
  const write = { type: publishedEditWrite.type, payload: { jobId, base, input: { title: 'Head Barista' } } };
  expect(applyEditWrites(undefined, [write], owner.user.company)).toBeUndefined();
});

test('two open screens of one conversation share its unsent text', async () => {
  const path = `/applicants/${applicantId}/conversation`;
  const findComposer = () => screen.findByPlaceholderText('Write a message', {}, WAIT_OPTIONS);
  await renderApp(path);
  fireEvent.changeText(await findComposer(), 'Hello');

  act(() => router.push(path));
  fireEvent.changeText(await findComposer(), 'Hello, can you come on Friday?');
  act(() => router.back());

  expect(await findComposer()).toHaveDisplayValue('Hello, can you come on Friday?');
});

test('sign-out warns of a message that was typed and not sent', async () => {
  await renderApp(`/applicants/${applicantId}/conversation`);
  fireEvent.changeText(await screen.findByPlaceholderText('Write a message', {}, WAIT_OPTIONS), 'Hello');
  await waitFor(() => expect(writeStore.getState()).toEqual([]), WAIT_OPTIONS);

  act(() => router.push('/settings'));
  fireEvent.press(await findButton('Sign out'));

  expect(screen.getByText('1 change hasn’t been sent')).toBeOnTheScreen();
});

test('an applicant who is opened twice before the read mark is sent has one mark', async () => {
  spyOnSend(applicantReadWrite).mockRejectedValue(serverError);
  await renderApp(`/jobs/${jobId}/applicants`);
  const [row] = await screen.findAllByRole('link', { name: /, unread, / }, WAIT_OPTIONS);

  for (let openCount = 0; openCount < 2; openCount++) {
    fireEvent.press(row);
    await findText('Your rating');
    act(() => router.back());
  }

  expect(writeStore.getState()).toHaveLength(1);
});

test('the change check does not repeat an invite preview, which uses a code attempt', async () => {
  await renderApp('/invite?code=ABCD2345');
  await findButton('Go to Jobs');
  queryClient.setQueryData(['marker'], true);

  await waitFor(() => expect(queryClient.getQueryState(['marker']).isInvalidated).toBe(true), WAIT_OPTIONS);

  expect(queryClient.getQueryState(createInvitePreviewQuery('ABCD2345').queryKey)).toMatchObject({
    errorUpdateCount: 1,
    fetchStatus: 'idle',
  });
});
