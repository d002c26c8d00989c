import { getGreetingName } from '@hirebell/contracts/names';

import { useMembership } from '@/context/session-provider';
import type { TemplateNames } from '@/lib/messages/reply-templates';

export function useTemplateNames(greetingName: string, jobTitle: string): TemplateNames {
  const { user, company } = useMembership();
  return { greetingName, jobTitle, companyName: company.name, senderName: getGreetingName(user.name) };
}
