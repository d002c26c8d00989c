import type { Job, ScreeningQuestion } from '@hirebell/contracts/jobs';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { DescriptionText } from '@/components/jobs/description-text';
import { JobFacts } from '@/components/jobs/job-facts';
import { QuestionIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';
import { spacing } from '@/lib/theme/metrics';

function describeQuestion({ type, options, required }: ScreeningQuestion): string {
  const answerTexts = { yes_no: 'Yes or no', single_choice: options.join(' / '), short_text: 'Short answer' };
  return required ? `${answerTexts[type]} · Required` : answerTexts[type];
}

export function JobAdSection({ job }: { job: Job }) {
  return (
    <>
      <Section title="Description">
        <SurfaceCard style={styles.card}>
          <JobFacts hideLocation hidePay job={job} />
          <Divider />
          <DescriptionText description={job.description} />
        </SurfaceCard>
      </Section>
      {job.screeningQuestions.length > 0 && (
        <Section title="Screening questions">
          <ListGroup>
            {job.screeningQuestions.map((question) => (
              <ListRow
                key={question.id}
                icon={QuestionIcon}
                label={question.prompt}
                description={describeQuestion(question)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
