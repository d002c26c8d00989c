import { STAGE_LABELS } from '@hirebell/contracts/applicants';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { BulkMessageSheet } from '@/components/messages/bulk-message-sheet';
import { AppButton } from '@/components/ui/app-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { flexStyles, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';

import { StageSheet } from './stage-sheet';
import type { ApplicantSelection } from './use-applicant-selection';

/** The bottom bar of selection mode. It stays mounted afterwards, because the sheet for a hire opens then. */
export function SelectionActions({ jobId, selection }: { jobId: string; selection: ApplicantSelection }) {
  const [openSheet, setOpenSheet] = useState<'stage' | 'message'>();
  const { applicants, endSelection } = selection;
  const sheetProps = { jobId, applicants, onClose: () => setOpenSheet(undefined) };
  const buttonProps = { disabled: applicants.length === 0, style: flexStyles.fill };
  // A teammate can move the selected applicants out of the filter while the sheet is open.
  const messageFallback =
    selection.isActive && applicants.length === 0 ? (
      <Notice tone="info" text="The people you selected are no longer in this list. We’ve kept your message." />
    ) : undefined;

  return (
    <>
      {selection.isActive && (
        <BottomBar>
          <Row align="stretch">
            <AppButton {...buttonProps} variant="secondary" label="Message" onPress={() => setOpenSheet('message')} />
            <AppButton {...buttonProps} label="Change stage" onPress={() => setOpenSheet('stage')} />
          </Row>
        </BottomBar>
      )}
      <StageSheet
        {...sheetProps}
        visible={openSheet === 'stage'}
        onChanged={(stage) => {
          showToast(`Moved ${formatCount(applicants.length, 'applicant')} to ${STAGE_LABELS[stage]}.`);
          endSelection();
        }}
      />
      <BulkMessageSheet
        {...sheetProps}
        visible={openSheet === 'message'}
        fallback={messageFallback}
        onSent={endSelection}
      />
    </>
  );
}
