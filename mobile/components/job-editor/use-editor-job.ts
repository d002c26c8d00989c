import type { Company } from '@hirebell/contracts/companies';
import { jobContentSchema, type JobContent } from '@hirebell/contracts/job-input';
import { createDefaultJobFields, TITLE_LENGTH } from '@hirebell/contracts/jobs';
import { JOB_TEMPLATES, renderTemplateDescription } from '@hirebell/contracts/templates/catalog';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { createJobQuery } from '@/lib/api/jobs';
import { getServerTime } from '@/lib/api/server-time';
import { createLocalDraft } from '@/lib/jobs/queued-edits';

/** The route parameters that say what a new ad starts from. `source` is a title, or a job's id for `copy`. */
export type DraftOrigin = { start: 'template' | 'copy' | 'blank'; source?: string };

function createInitialContent({ start, source = '' }: Partial<DraftOrigin>, company: Company): JobContent {
  const template = start === 'template' ? JOB_TEMPLATES.find(({ title }) => title === source) : undefined;
  return {
    ...createDefaultJobFields(company),
    title: truncateText(normalizeSingleLineText(source), TITLE_LENGTH.maxLength),
    ...(template && {
      description: renderTemplateDescription(template, company),
      screeningQuestions: template.questions.map((question) => ({ id: randomUUID(), ...question, required: false })),
    }),
  };
}

/** Returns the job of the editor's route. A new ad exists only in the route's parameters until its first change. */
export function useEditorJob() {
  const { company } = useMembership();
  const navigation = useNavigation<{ setParams(parameters: Partial<DraftOrigin>): void }>();
  const { jobId, start, source } = useLocalSearchParams<{ jobId: string } & Partial<DraftOrigin>>();
  const { job: savedJob, query } = useJob(jobId, { enabled: !start });
  const sourceQuery = useQuery({ ...createJobQuery(source ?? jobId), enabled: start === 'copy' });
  const [initialDraft] = useState(() =>
    createLocalDraft(jobId, createInitialContent({ start, source }, company), company, getServerTime().toISOString()),
  );

  const isSaved = savedJob !== undefined;
  useEffect(() => {
    if (isSaved && start) navigation.setParams({ start: undefined, source: undefined });
  }, [isSaved, start, navigation]);

  if (isSaved || !start) return { job: savedJob, query };
  if (start !== 'copy') return { job: initialDraft, query };
  if (!sourceQuery.data) return { job: undefined, query: sourceQuery };
  return { job: { ...initialDraft, ...jobContentSchema.parse(sourceQuery.data), premiumBoardIds: [] }, query };
}
