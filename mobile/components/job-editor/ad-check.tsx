import type { AdFinding, TextSelection } from '@hirebell/contracts/ad-check/finding';
import { lintJobAd } from '@hirebell/contracts/ad-check/lint-job-ad';
import { AD_RULES_DATE } from '@hirebell/contracts/ad-check/pay-rules';
import { SCAM_RULES } from '@hirebell/contracts/ad-check/scam-rules';
import type { JobInput, JobInputName } from '@hirebell/contracts/job-input';
import type { Job } from '@hirebell/contracts/jobs';
import { getBoardLocality } from '@hirebell/contracts/location';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ArrowCounterClockwiseIcon, LifebuoyIcon, LightbulbIcon, MagnifyingGlassIcon } from '@/components/ui/icons';
import { flexStyles } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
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
  onFocusField(name: JobInputName, selection?: TextSelection): void;
  onRequestHelp(): void;
}

function useFindings(job: Job, { title, description, screeningQuestions }: JobInput): AdFinding[] {
  const { company } = useMembership();
  const now = useServerTime();
  const resolved = useResolvedLocation(job.location);
  // The stored city of a draft is behind a queued edit, but that of a published job is final.
  const locality = resolved && job.status === 'draft' ? getBoardLocality(resolved, job.isTownConfirmed) : undefined;
  const activeJobs = useListedJobs('active');
  const liveJobs = job.status === 'draft' || job.status === 'live' ? activeJobs.filter(({ id }) => id !== job.id) : [];
  // A selection refers to the text as typed, which may differ from the saved text.
  const findings = lintJobAd(
    { ...job, ...locality, title, description, screeningQuestions },
    { company, now, liveJobs },
  );
  return findings.filter(({ field }) => job.status === 'draft' || isEditableAfterPublishing(field));
}

/** A fix can be undone for as long as the title is still its result, so an undo never discards later typing. */
function useTitleFixes(title: string, onApplyChanges: AdCheckProps['onApplyChanges']) {
  const [fixes, setFixes] = useState<{ previousTitle: string; fixedTitle: string }[]>([]);
  const lastFix = fixes.at(-1);
  return {
    previousTitle: lastFix?.fixedTitle === title ? lastFix.previousTitle : undefined,
    applyFix: (fixedTitle: string) => {
      setFixes([...fixes, { previousTitle: title, fixedTitle }]);
      onApplyChanges({ title: fixedTitle });
    },
    undoFix: () => {
      setFixes(fixes.slice(0, -1));
      if (lastFix) onApplyChanges({ title: lastFix.previousTitle });
    },
  };
}

function formatActionLabel({ field, fixedTitle, selection }: AdFinding): string {
  if (fixedTitle) return `Use “${fixedTitle}”`;
  return selection ? 'Edit these words' : `Go to ${FIELD_LABELS[field].toLowerCase()}`;
}

export function AdCheck({ snapshotStore, onOpen, onApplyChanges, onFocusField, onRequestHelp }: AdCheckProps) {
  const { job, input } = useStore(snapshotStore);
  const findings = useFindings(job, input);
  const [isOpen, setIsOpen] = useState(false);
  const { previousTitle, applyFix, undoFix } = useTitleFixes(input.title, onApplyChanges);
  const [findingToEdit, setFindingToEdit] = useState<AdFinding>();
  const { runAfterDismissal, onDismiss } = useSheetDismissal(() => setIsOpen(false));
  const [firstFinding] = findings;
  const hasScamPhrase = findings.some(({ ruleId }) => SCAM_RULES.some((rule) => rule.ruleId === ruleId));

  function openSheet(): void {
    onOpen();
    setFindingToEdit(undefined);
    setIsOpen(true);
  }

  function editFinding(finding: AdFinding): void {
    setIsOpen(false);
    // A sheet holds the focus until it is dismissed.
    setFindingToEdit(finding);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={firstFinding ? LightbulbIcon : MagnifyingGlassIcon}
          tone={firstFinding ? 'warning' : 'neutral'}
          label={`Ad check: ${firstFinding ? formatCount(findings.length, 'suggestion') : 'nothing found'}`}
          description={firstFinding?.summary ?? 'We look for common problems only'}
          onPress={openSheet}
        />
        {previousTitle && !isOpen && (
          <ListRow
            icon={ArrowCounterClockwiseIcon}
            tone="neutral"
            label="Undo last fix"
            description={`Back to “${previousTitle}”`}
            onPress={undoFix}
          />
        )}
      </ListGroup>
      <Sheet
        title="Ad check"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        onDismiss={() => {
          onDismiss();
          if (findingToEdit) requestAnimationFrame(() => onFocusField(findingToEdit.field, findingToEdit.selection));
        }}
        footer={
          previousTitle !== undefined && (
            <AppButton variant="secondary" icon={ArrowCounterClockwiseIcon} label="Undo last fix" onPress={undoFix} />
          )
        }
      >
        {!firstFinding && (
          <Notice
            tone="info"
            title="Nothing found"
            text="We look for common problems with the title, pay and wording. We can miss things, so give your ad one more read."
          />
        )}
        {findings.map((finding) => (
          <Notice
            key={`${finding.ruleId} ${finding.summary}`}
            tone="warning"
            icon={LightbulbIcon}
            title={finding.summary}
            text={finding.reason}
          >
            <AppButton
              compact
              variant="inverse"
              label={formatActionLabel(finding)}
              onPress={() => (finding.fixedTitle ? applyFix(finding.fixedTitle) : editFinding(finding))}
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
          {`${hasScamPhrase ? '' : 'You can publish either way. '}This is general guidance as of ${AD_RULES_DATE}, not legal advice.`}
        </AppText>
      </Sheet>
    </>
  );
}
