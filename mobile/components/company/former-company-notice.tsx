import { Notice } from '@/components/ui/notice';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { formerCompanyQuery } from '@/lib/api/team';

const NEXT_STEP_TEXT = 'Create your own company, or join one with an invite.';

export function FormerCompanyNotice() {
  const { name, isClosed } = useScreenQuery(formerCompanyQuery).data ?? {};
  if (!name) return null;
  return isClosed ? (
    <Notice
      tone="info"
      title={`${name} has left Hirebell`}
      text={`The owner closed it, and its jobs and applicants were deleted. ${NEXT_STEP_TEXT}`}
    />
  ) : (
    <Notice tone="info" title={`You’re no longer on the team at ${name}`} text={NEXT_STEP_TEXT} />
  );
}
