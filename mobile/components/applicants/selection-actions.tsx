import { STAGE_LABELS } from '@hirebell/contracts/applicants';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { InvitationSheet } from '@/components/interviews/invitation-sheet';
import { BulkMessageSheet } from '@/components/messages/bulk-message-sheet';
import { AppButton } from '@/components/ui/app-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Row } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/lib/theme/metrics';

import { StageSheet } from './stage-sheet';
import type { ApplicantSelection } from './use-applicant-selection';

const UNDO_DURATION_MS = 10_000;

/** The bottom bar of selection mode. It stays mounted afterwards, because the sheet for a hire opens then. */
export function SelectionActions({ jobId, selection }: { jobId: string; selection: ApplicantSelection }) {
  const [openSheet, setOpenSheet] = useState<'stage' | 'message' | 'invitation'>();
  const { applicants, endSelection } = selection;
  const sheetProps = { jobId, applicants, onClose: () => setOpenSheet(undefined) };
  const buttonProps = { compact: true, disabled: applicants.length === 0, style: styles.button };

  return (
    <>
      {selection.isActive && (
        <BottomBar>
          <Row wrap align="stretch">
            <AppButton {...buttonProps} variant="secondary" label="Message" onPress={() => setOpenSheet('message')} />
            <AppButton
              {...buttonProps}
              variant="secondary"
              label="Interview"
              onPress={() => setOpenSheet('invitation')}
            />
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
      <InvitationSheet {...sheetProps} visible={openSheet === 'invitation'} onSent={endSelection} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
