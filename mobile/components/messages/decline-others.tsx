import { formatCount, formatInteger } from '@hirebell/contracts/text';
import { useState } from 'react';

import { ChatTextIcon, CheckCircleIcon, WarningCircleIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/list-row';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { getErrorText } from '@/lib/api/error-text';
import { useIsOnline } from '@/lib/offline/connectivity';
import { retryWrite } from '@/lib/offline/write-queue';

import { BulkMessageSheet } from './bulk-message-sheet';
import { useWaitingApplicants, type WaitingApplicantList } from './use-waiting-applicants';

const NO_ONE_LEFT_TEXT = 'No one left to tell';

interface DeclineSheetProps {
  jobId: string;
  visible: boolean;
  onClose(): void;
}

function DeclineMessageSheet({ list, ...sheetProps }: DeclineSheetProps & { list: WaitingApplicantList }) {
  const remainingCount = (list.totalCount ?? 0) - list.applicants.length;
  const fallback =
    list.totalCount === 0 ? (
      <Notice
        tone="success"
        title={NO_ONE_LEFT_TEXT}
        text="Everyone with an email address is hired, has an offer, withdrew or has been sent a decline."
      />
    ) : (
      <QueryFallback query={list.query} />
    );
  return (
    <BulkMessageSheet
      {...sheetProps}
      isDeclineOnly
      noticeText={
        remainingCount > 0
          ? `This goes to the first ${formatInteger(list.applicants.length)}. Send it again for the other ${formatInteger(remainingCount)}.`
          : undefined
      }
      applicants={list.applicants}
      fallback={list.applicants.length === 0 ? fallback : undefined}
      onSent={list.finishRound}
    />
  );
}

function DeclineOthersSheet(props: DeclineSheetProps) {
  const list = useWaitingApplicants(props.jobId, { enabled: props.visible });
  return <DeclineMessageSheet {...props} list={list} />;
}

/** Each opening mounts a new sheet, so that it never shows the list of an earlier one. */
export function useDeclineOthersSheet(jobId: string) {
  const { item: openCount = 0, openSheet, sheetProps } = useSheetItem<number>();
  return {
    openDeclineSheet: () => openSheet(openCount + 1),
    declineSheet: openCount > 0 && <DeclineOthersSheet key={openCount} {...sheetProps} jobId={jobId} />,
  };
}

export function DeclineOthersRow({ jobId, hiredApplicantId }: { jobId: string; hiredApplicantId: string }) {
  const isOnline = useIsOnline();
  const list = useWaitingApplicants(jobId, { hiredApplicantId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, applicants, totalCount, failedWriteIds } = list;

  function renderRow() {
    const rowProps = { icon: ChatTextIcon, label: 'Tell the others' };
    if (totalCount === 0) return <ListRow icon={CheckCircleIcon} tone="success" label={NO_ONE_LEFT_TEXT} />;
    if (!isOnline) return <ListRow {...rowProps} description="Connect to see who is waiting" />;
    if (query.error)
      return (
        <ListRow
          {...rowProps}
          description={getErrorText(query.error)}
          actionLabel="Retry"
          onPress={() => void query.refetch()}
        />
      );
    if (!totalCount || applicants.length === 0) return <ListRow {...rowProps} trailing={<LoadingIndicator />} />;
    if (failedWriteIds.length > 0)
      return (
        <ListRow
          icon={WarningCircleIcon}
          tone="error"
          label="Your note didn’t go out"
          description={`${formatCount(totalCount, 'applicant')} still waiting`}
          actionLabel="Retry"
          onPress={() => failedWriteIds.forEach((writeId) => void retryWrite(writeId))}
        />
      );

    const batchText = totalCount > applicants.length ? `, ${formatInteger(applicants.length)} at a time` : '';
    return (
      <ListRow
        {...rowProps}
        description={`Send a kind note to ${formatCount(totalCount, 'applicant')}${batchText}`}
        onPress={() => setIsSheetOpen(true)}
      />
    );
  }

  return (
    <>
      {renderRow()}
      <DeclineMessageSheet jobId={jobId} list={list} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
