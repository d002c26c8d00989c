import type { AdChanges, AdFinding } from '@hirebell/contracts/ad-check/finding';
import { lintJobAd } from '@hirebell/contracts/ad-check/lint-job-ad';
import { AD_RULES_DATE } from '@hirebell/contracts/ad-check/pay-rules';
import { listInputNames, pickFields, type JobInput, type JobInputName } from '@hirebell/contracts/job-input';
import type { Job } from '@hirebell/contracts/jobs';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ArrowCounterClockwiseIcon, CheckCircleIcon, LifebuoyIcon, LightbulbIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { flexStyles } from '@/components/ui/layout';
import { useMembership } from '@/context/session-provider';
import { useListedJobs } from '@/hooks/use-listed-jobs';
import { useResolvedLocation } from '@/hooks/use-resolved-location';
import { useServerTime } from '@/hooks/use-server-time';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { isEditableAfterPublishing } from '@/lib/jobs/edit-actions';
import { useStore } from '@/lib/store';

import { FIELD_LABELS } from './field-text';
import type { AdSnapshotStore } from './use-job-form';

interface AdCheckProps {
  snapshotStore: AdSnapshotStore;
  onOpen(): void;
  onApplyChanges(changes: Partial<JobInput>): void;
  onFocusField(name: JobInputName): void;
  onRequestHelp(): void;
}

function useFindings(job: Job, { title, description, screeningQuestions }: JobInput): AdFinding[] {
  const { company } = useMembership();
  const now = useServerTime();
  const locality = useResolvedLocation(job.location);
  const activeJobs = useListedJobs('active');
  const liveJobs = job.status === 'draft' || job.status === 'live' ? activeJobs.filter(({ id }) => id !== job.id) : [];
  // A fix rewrites the text as typed, which may be longer than the saved text.
  const findings = lintJobAd(
    { ...job, ...locality, title, description, screeningQuestions },
    { company, now, liveJobs },
  );
  return findings.filter(({ field }) => job.status === 'draft' || isEditableAfterPublishing(field));
}

export function AdCheck({ snapshotStore, onOpen, onApplyChanges, onFocusField, onRequestHelp }: AdCheckProps) {
  const { job, input } = useStore(snapshotStore);
  const findings = useFindings(job, input);
  const [isOpen, setIsOpen] = useState(false);
  const [undoStack, setUndoStack] = useState<Partial<JobInput>[]>([]);
  const [fieldToFocus, setFieldToFocus] = useState<JobInputName>();
  const { runAfterDismissal, onDismiss } = useSheetDismissal(() => setIsOpen(false));
  const [firstFinding] = findings;
  const undoChanges = undoStack.at(-1);

  function openSheet(): void {
    onOpen();
    setUndoStack([]);
    setFieldToFocus(undefined);
    setIsOpen(true);
  }

  function applyFix(changes: AdChanges): void {
    setUndoStack([...undoStack, pickFields(input, listInputNames(changes))]);
    onApplyChanges(changes);
  }

  function undoFix(changes: Partial<JobInput>): void {
    setUndoStack(undoStack.slice(0, -1));
    onApplyChanges(changes);
  }

  function editField(name: JobInputName): void {
    setIsOpen(false);
    // A sheet holds the focus until it is dismissed.
    setFieldToFocus(name);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={firstFinding ? LightbulbIcon : CheckCircleIcon}
          tone={firstFinding ? 'warning' : 'success'}
          label={`Ad check: ${firstFinding ? formatCount(findings.length, 'suggestion') : 'looks good'}`}
          description={firstFinding?.summary ?? 'Nothing that boards usually reject'}
          onPress={openSheet}
        />
      </ListGroup>
      <Sheet
        title="Ad check"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        onDismiss={() => {
          onDismiss();
          if (fieldToFocus) requestAnimationFrame(() => onFocusField(fieldToFocus));
        }}
        footer={
          undoChanges && (
            <AppButton
              variant="secondary"
              icon={ArrowCounterClockwiseIcon}
              label="Undo last fix"
              onPress={() => undoFix(undoChanges)}
            />
          )
        }
      >
        {!firstFinding && (
          <Notice tone="success" title="Looks good" text="We found nothing that boards usually reject." />
        )}
        {findings.map(({ ruleId, field, summary, reason, fix }) => (
          <Notice key={`${ruleId} ${field}`} tone="warning" icon={LightbulbIcon} title={summary} text={reason}>
            <AppButton
              compact
              variant="inverse"
              label={fix?.label ?? `Go to ${FIELD_LABELS[field].toLowerCase()}`}
              onPress={() => (fix ? applyFix(fix.changes) : editField(field))}
              style={flexStyles.shrink}
            />
          </Notice>
        ))}
        <AppButton
          variant="secondary"
          icon={LifebuoyIcon}
          label="Get help with my listing"
          onPress={() => runAfterDismissal(onRequestHelp)}
        />
        <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
          {`You can publish either way. This is general guidance as of ${AD_RULES_DATE}, not legal advice.`}
        </AppText>
      </Sheet>
    </>
  );
}
