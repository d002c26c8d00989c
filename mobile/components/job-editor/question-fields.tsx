import { getFieldErrors } from '@hirebell/contracts/common';
import { questionsInputSchema } from '@hirebell/contracts/job-input';
import { MAX_SCREENING_QUESTIONS, publishableShape, type ScreeningQuestion } from '@hirebell/contracts/jobs';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { PlusIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

import { QuestionCard } from './question-card';
import type { JobFormControl } from './use-job-form';

/** Returns errors by paths such as "0.prompt". An error in one choice is reported for "0.options". */
function getQuestionErrors(questions: ScreeningQuestion[]): Record<string, string> {
  const { error } = publishableShape.screeningQuestions.safeParse(questionsInputSchema.parse(questions));
  const entries = Object.entries(error ? getFieldErrors(error) : {});
  return Object.fromEntries(entries.map(([path, message]) => [path.replace(/\.\d+$/, ''), message]));
}

export function QuestionFields({ control }: { control: JobFormControl }) {
  const {
    field: { value: questions, onChange },
    fieldState,
  } = useController({ control, name: 'screeningQuestions' });
  const [expandedId, setExpandedId] = useState<string>();
  const errors = fieldState.invalid ? getQuestionErrors(questions) : {};

  function addQuestion(): void {
    const question: ScreeningQuestion = { id: randomUUID(), type: 'yes_no', prompt: '', options: [], required: false };
    onChange([...questions, question]);
    setExpandedId(question.id);
  }

  function updateQuestion(questionId: string, changes: Partial<ScreeningQuestion>): void {
    onChange(questions.map((question) => (question.id === questionId ? { ...question, ...changes } : question)));
    // A card that an error opened stays open once the error is corrected.
    setExpandedId(questionId);
  }

  return (
    <Section
      title="Screening questions"
      action={
        <AppText
          variant="metadata"
          color="onSurfaceVariant"
        >{`${questions.length} of ${MAX_SCREENING_QUESTIONS}`}</AppText>
      }
    >
      <ListGroup>
        {questions.map((question, index) => (
          <QuestionCard
            key={question.id}
            question={question}
            label={`Question ${index + 1}`}
            isExpanded={question.id === expandedId}
            promptErrorText={errors[`${index}.prompt`]}
            optionsErrorText={errors[`${index}.options`]}
            onToggle={() => setExpandedId(question.id === expandedId ? undefined : question.id)}
            onChange={(changes) => updateQuestion(question.id, changes)}
            onRemove={() => onChange(questions.filter(({ id }) => id !== question.id))}
          />
        ))}
        {questions.length < MAX_SCREENING_QUESTIONS && (
          <ListRow icon={PlusIcon} label="Add a question" trailing={false} onPress={addQuestion} />
        )}
      </ListGroup>
    </Section>
  );
}
