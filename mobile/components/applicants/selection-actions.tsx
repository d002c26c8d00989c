import { STAGE_LABELS } from '@hirebell/contracts/applicants';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { BulkMessageSheet } from '@/components/messages/bulk-message-sheet';
import { AppButton } from '@/components/ui/app-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { flexStyles, Row } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';

import { StageSheet } from './stage-sheet';
import type { ApplicantSelection } from './use-applicant-selection';

const UNDO_DURATION_MS = 10_000;

/** The bottom bar of selection mode. It stays mounted afterwards, because the sheet for a hire opens then. */
export function SelectionActions({ jobId, selection }: { jobId: string; selection: ApplicantSelection }) {
  const [openSheet, setOpenSheet] = useState<'stage' | 'message'>();
  const { applicants, endSelection } = selection;
  const sheetProps = { jobId, applicants, onClose: () => setOpenSheet(undefined) };
  const buttonProps = { disabled: applicants.length === 0, style: flexStyles.fill };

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
        onChanged={(change, undoChange) => {
          const text = `Moved ${formatCount(change.applicants.length, 'applicant')} to ${STAGE_LABELS[change.stage]}.`;
          showToast(text, UNDO_DURATION_MS, { label: 'Undo', onPress: undoChange });
          endSelection();
        }}
      />
      <BulkMessageSheet {...sheetProps} visible={openSheet === 'message'} onSent={endSelection} />
    </>
  );
}
