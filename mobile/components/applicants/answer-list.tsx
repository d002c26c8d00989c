import type { ScreeningAnswer } from '@hirebell/contracts/applicants';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';

export function LabeledText({ label, text }: { label: string; text: string | null }) {
  return (
    <Column>
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText selectable variant={text ? 'label' : 'body'} color={text ? 'onSurface' : 'onSurfaceVariant'}>
        {text ?? 'Not answered'}
      </AppText>
    </Column>
  );
}

export function AnswerList({ answers }: { answers: ScreeningAnswer[] }) {
  return answers.map(({ questionId, prompt, answer }) => <LabeledText key={questionId} label={prompt} text={answer} />);
}
