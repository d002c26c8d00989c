import { mergeJobEdits, type JobEdit } from '@hirebell/contracts/job-edits';
import {
  applyJobInput,
  createJobFormSchema,
  formatJobInput,
  includeLinkedNames,
  isEquivalentInput,
  isSameValue,
  JOB_INPUT_NAMES,
  jobInputSchema,
  listInputNames,
  parseJobInput,
  pickFields,
  type JobInput,
} from '@hirebell/contracts/job-input';
import { publishedTextSchema, type Job } from '@hirebell/contracts/jobs';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { AppState } from 'react-native';
import type { z } from 'zod';

import { useStableCallback } from '@/hooks/use-stable-callback';
import { enqueueJobEdit } from '@/lib/api/job-writes';
import { sessionStore } from '@/lib/session/session';
import { createStore, type Store } from '@/lib/store';

// A save waits for a pause in typing, but never longer than the maximum.
const AUTOSAVE_DELAY_MS = 600;
const MAX_AUTOSAVE_DELAY_MS = 4000;

const publishedFormSchema = jobInputSchema.extend(publishedTextSchema.shape);

export type JobFormControl = Control<JobInput>;

/** The ad at the last pause in typing. It is a store, so that only the ad check and the preview render when it changes. */
export type AdSnapshotStore = Store<{ job: Job; input: JobInput }>;

/**
 * The editor's form. Changes go to the write queue as the user types, and a field with no unsaved change
 * follows `job`. `queuedInput` is what the queue already holds for the job.
 */
export function useJobForm(job: Job, queuedInput: Partial<JobInput> | undefined) {
  const savedInput = { ...formatJobInput(job), ...queuedInput };
  const savedContent = applyJobInput(job, queuedInput ?? {});
  const schema: z.ZodType<unknown, JobInput> =
    job.status === 'draft' ? createJobFormSchema(job.currency) : publishedFormSchema;
  const form = useForm<JobInput>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: savedInput,
  });

  const lastValuesRef = useRef(savedInput);
  const unsavedEditRef = useRef<JobEdit>(undefined);
  const pauseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const deadlineTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isTyping, setIsTyping] = useState(false);
  const [snapshotStore] = useState<AdSnapshotStore>(() => createStore({ job: savedContent, input: savedInput }));

  async function enqueueChanges(): Promise<void> {
    const edit = unsavedEditRef.current;
    clearTimeout(deadlineTimerRef.current);
    unsavedEditRef.current = undefined;
    const session = sessionStore.getState();
    // After a removal from the company, the loaded queue is no longer that company's.
    const hasLeftCompany = session && session.user.company?.id !== job.companyId;
    if (edit && !hasLeftCompany) await enqueueJobEdit(edit);
  }

  const flushChanges = useStableCallback(() => {
    clearTimeout(pauseTimerRef.current);
    setIsTyping(false);
    return enqueueChanges();
  });

  const recordChanges = useStableCallback(() => {
    // Parsing copies the values, which the form changes in place.
    const values = jobInputSchema.parse(form.getValues());
    const names = JOB_INPUT_NAMES.filter((name) => !isSameValue(values[name], lastValuesRef.current[name]));
    if (names.length === 0) return;
    lastValuesRef.current = values;

    const edit = { jobId: job.id, base: savedContent, input: pickFields(values, includeLinkedNames(names)) };
    const unsavedEdit = unsavedEditRef.current;
    unsavedEditRef.current = unsavedEdit ? mergeJobEdits(unsavedEdit, edit) : edit;
    if (!unsavedEdit) deadlineTimerRef.current = setTimeout(enqueueChanges, MAX_AUTOSAVE_DELAY_MS);
    clearTimeout(pauseTimerRef.current);
    pauseTimerRef.current = setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    setIsTyping(true);
  });

  const handleInterruption = useStableCallback(() => void flushChanges());

  useEffect(() => {
    const unsubscribeFromForm = form.subscribe({ formState: { values: true }, callback: recordChanges });
    // A 401 ends the session and unloads the queue before this screen unmounts.
    const unsubscribeFromSession = sessionStore.subscribe(handleInterruption);
    const appStateSubscription = AppState.addEventListener('change', handleInterruption);
    return () => {
      unsubscribeFromForm();
      unsubscribeFromSession();
      appStateSubscription.remove();
      handleInterruption();
    };
  }, [form, recordChanges, handleInterruption]);

  const showSavedInput = useStableCallback(() => {
    const names = JOB_INPUT_NAMES.filter((name) => unsavedEditRef.current?.input[name] === undefined);
    // The server trims text and reformats pay, which must not move the cursor.
    const changedNames = names.filter(
      (name) => !isEquivalentInput(name, lastValuesRef.current, savedInput, job.currency),
    );
    for (const name of changedNames) {
      lastValuesRef.current = { ...lastValuesRef.current, [name]: savedInput[name] };
      form.setValue(name, savedInput[name]);
    }

    // Input that a draft cannot store shows its error at once; any other error waits for a submit.
    const invalidNames = listInputNames(parseJobInput(pickFields(savedInput, names), job.currency).invalidInput);
    const checkedNames = names.filter((name) => invalidNames.includes(name) || form.getFieldState(name).invalid);
    if (checkedNames.length > 0) void form.trigger(checkedNames);
  });
  const savedInputKey = JSON.stringify(savedInput);
  useEffect(() => showSavedInput(), [savedInputKey, showSavedInput]);

  const updateSnapshot = useStableCallback(() => snapshotStore.setState({ job: savedContent, input: savedInput }));
  useEffect(() => {
    if (!isTyping) updateSnapshot();
  }, [isTyping, savedInputKey, job.status, job.city, job.region, job.country, updateSnapshot]);

  /** Changes fields as if the user had typed them, and saves at once. */
  const applyChanges = useStableCallback((changes: Partial<JobInput>) => {
    const values = { ...form.getValues(), ...changes };
    for (const name of listInputNames(changes)) form.setValue(name, values[name]);
    void flushChanges();
  });

  return { form, savedInput, snapshotStore, flushChanges, applyChanges };
}
