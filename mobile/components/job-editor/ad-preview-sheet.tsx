import { formatJobTitle, type ScreeningQuestion } from '@hirebell/contracts/jobs';
import { Divider } from 'react-native-paper';

import { DescriptionText } from '@/components/jobs/description-text';
import { JobFacts } from '@/components/jobs/job-facts';
import { AppText } from '@/components/ui/app-text';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useMembership } from '@/context/session-provider';
import { useStore } from '@/lib/store';

import type { AdSnapshotStore } from './use-job-form';

interface AdPreviewProps {
  snapshotStore: AdSnapshotStore;
}

function formatAnswerHint({ type, options }: ScreeningQuestion): string {
  if (type === 'short_text') return 'A short written answer';
  return (type === 'yes_no' ? ['Yes', 'No'] : options).join(' · ');
}

function AdPreview({ snapshotStore }: AdPreviewProps) {
  const { job, input } = useStore(snapshotStore);
  const ad = { ...job, title: input.title, description: input.description };
  const { company } = useMembership();
  return (
    <>
      <Column gap="sm">
        <Row gap="md">
          <InitialsAvatar shape="square" size={40} name={company.name} imageUrl={company.logoUrl} />
          <AppText variant="label" style={flexStyles.fill}>
            {company.name}
          </AppText>
        </Row>
        <AppText role="heading" aria-level={2} variant="headline">
          {formatJobTitle(ad)}
        </AppText>
        <JobFacts job={ad} />
      </Column>
      <Divider />
      {ad.description === '' ? (
        <AppText color="onSurfaceVariant">Your description will appear here.</AppText>
      ) : (
        <DescriptionText description={ad.description} />
      )}
      <Divider />
      <Column gap="xs">
        <AppText variant="cardTitle">Apply for this job</AppText>
        <AppText color="onSurfaceVariant">
          Applicants give their name and email, and can add a phone number, résumé and cover letter.
        </AppText>
      </Column>
      {ad.screeningQuestions.map((question) => (
        <Column key={question.id}>
          <AppText variant="label">{question.required ? question.prompt : `${question.prompt} (optional)`}</AppText>
          <AppText color="onSurfaceVariant">{formatAnswerHint(question)}</AppText>
        </Column>
      ))}
    </>
  );
}

export function AdPreviewSheet({
  snapshotStore,
  ...sheetProps
}: AdPreviewProps & Pick<SheetProps, 'visible' | 'onClose'>) {
  return (
    <Sheet {...sheetProps} title="Preview">
      <AdPreview snapshotStore={snapshotStore} />
    </Sheet>
  );
}
