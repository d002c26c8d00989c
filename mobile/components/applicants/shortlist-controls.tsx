import { useState } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { BookmarkSimpleIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/switch-row';
import { shortlistWrite } from '@/lib/api/applicant-writes';
import { enqueueWrite, usePendingPayloads } from '@/lib/offline/write-queue';

const SHORTLIST_LABEL = 'Keep for next time';

interface ShortlistProps {
  jobId: string | undefined;
  applicant: { id: string; name: string; shortlistedAt?: string | null };
}

function useShortlistState({ jobId, applicant }: ShortlistProps) {
  const pendingChange = usePendingPayloads(shortlistWrite).findLast(({ applicantId }) => applicantId === applicant.id);

  function setShortlisted(isShortlisted: boolean): void {
    const shortlistedAt = isShortlisted ? new Date().toISOString() : null;
    void enqueueWrite(shortlistWrite, {
      jobId,
      applicantId: applicant.id,
      applicantName: applicant.name,
      shortlistedAt,
    });
  }

  return [Boolean((pendingChange ?? applicant).shortlistedAt), setShortlisted] as const;
}

export function ShortlistSwitch(props: ShortlistProps) {
  const [isShortlisted, setShortlisted] = useShortlistState(props);
  return <SwitchRow label={SHORTLIST_LABEL} checked={isShortlisted} onChange={setShortlisted} />;
}

/** Shown beside a decline. `compact` fits it into a row that names the applicant. */
export function ShortlistChip({ compact, ...props }: ShortlistProps & { compact?: boolean }) {
  const [isShortlisted, setShortlisted] = useShortlistState(props);
  // A decline's recipients are not refetched during its review.
  const [localValue, setLocalValue] = useState<boolean>();
  const isSelected = localValue ?? isShortlisted;

  function toggleShortlisted(): void {
    setLocalValue(!isSelected);
    setShortlisted(!isSelected);
  }

  return (
    <AppChip
      role="checkbox"
      icon={BookmarkSimpleIcon}
      label={compact ? 'Keep' : SHORTLIST_LABEL}
      selected={isSelected}
      onPress={toggleShortlisted}
    />
  );
}
