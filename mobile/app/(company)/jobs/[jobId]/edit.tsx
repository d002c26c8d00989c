import { JobEditor } from '@/components/job-editor/job-editor';
import { useEditorJob } from '@/components/job-editor/use-editor-job';
import { NavigationHeader } from '@/components/navigation/headers';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';

export default function JobEditorRoute() {
  const { job, query } = useEditorJob();
  if (job) return <JobEditor key={job.id} job={job} serverJob={query.data} queryError={query.error} />;
  return (
    <Screen header={<NavigationHeader title="Edit ad" fallbackHref="/" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
