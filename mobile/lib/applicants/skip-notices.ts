import { addWriteNotice } from '@/lib/offline/write-notices';

import { formatNameList } from './name-list';

/** Adds a notice such as "We didn’t invite Ana and Ben, because …" for each reason in `skippedApplicants`. */
export function reportSkippedApplicants<Reason extends string>(
  actionText: string,
  reasonTexts: Record<Reason, string>,
  applicants: { id: string; name: string }[],
  skippedApplicants: { applicantId: string; reason: Reason }[],
): void {
  const reasonsById = new Map(skippedApplicants.map(({ applicantId, reason }) => [applicantId, reason]));
  for (const [reason, reasonText] of Object.entries<string>(reasonTexts)) {
    const names = applicants.filter(({ id }) => reasonsById.get(id) === reason).map(({ name }) => name);
    if (names.length > 0) addWriteNotice(`We didn’t ${actionText} ${formatNameList(names)}, because ${reasonText}.`);
  }
}
