import { getFieldErrors } from '@hirebell/contracts/common';
import { MAX_SCREENING_QUESTIONS, publishableShape, type ScreeningQuestion } from '@hirebell/contracts/jobs';
import { questionsInputSchema } from '@hirebell/contracts/question-input';
import { formatCount } from '@hirebell/contracts/text';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { PlusIcon, QuestionIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

import { SheetRow, type FormRowProps } from './sheet-row';
import { QuestionCard } from './question-card';
import type { FieldSelection } from './use-editor-focus';

/** Returns errors by paths such as "0.prompt". An error in one choice is reported for "0.options". */
function getQuestionErrors(questions: ScreeningQuestion[]): Record<string, string> {
  const { error } = publishableShape.screeningQuestions.safeParse(questionsInputSchema.parse(questions));
  const entries = Object.entries(error ? getFieldErrors(error) : {});
  return Object.fromEntries(entries.map(([path, message]) => [path.replace(/\.\d+$/, ''), message]));
}

interface QuestionListProps {
  questions: ScreeningQuestion[];
  errors: Record<string, string>;
  selection?: FieldSelection;
  onChange(questions: ScreeningQuestion[]): void;
}

function QuestionList({ questions, errors, selection, onChange }: QuestionListProps) {
  const [selectedId] = useState(questions.find((_question, index) => index === selection?.questionIndex)?.id);
  const [expandedId, setExpandedId] = useState(selectedId);

  function addQuestion(): void {
    const question: ScreeningQuestion = { id: randomUUID(), type: 'yes_no', prompt: '', options: [], required: false };
    onChange([...questions, question]);
    setExpandedId(question.id);
  }

  function replaceQuestion(changedQuestion: ScreeningQuestion): void {
    onChange(questions.map((question) => (question.id === changedQuestion.id ? changedQuestion : question)));
    // A card that an error opened stays open once the error is corrected.
    setExpandedId(changedQuestion.id);
  }

  return (
    <ListGroup inSheet>
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          label={`Question ${index + 1}`}
          isExpanded={question.id === expandedId}
          selection={question.id === selectedId ? selection : undefined}
          promptErrorText={errors[`${index}.prompt`]}
          optionsErrorText={errors[`${index}.options`]}
          onToggle={() => setExpandedId(question.id === expandedId ? undefined : question.id)}
          onChange={replaceQuestion}
          onRemove={() => onChange(questions.filter(({ id }) => id !== question.id))}
        />
      ))}
      {questions.length < MAX_SCREENING_QUESTIONS && (
        <ListRow icon={PlusIcon} label="Add a question" trailing={false} onPress={addQuestion} />
      )}
    </ListGroup>
  );
}

export function QuestionsRow({ control, selection, ...sheetState }: FormRowProps & { selection?: FieldSelection }) {
  const {
    field: { value: questions, onChange },
    fieldState,
  } = useController({ control, name: 'screeningQuestions' });
  const errors = fieldState.invalid ? getQuestionErrors(questions) : {};
  const isEmpty = questions.length === 0;

  return (
    <SheetRow
      {...sheetState}
      icon={QuestionIcon}
      label="Screening questions"
      summary={isEmpty ? 'None asked' : formatCount(questions.length, 'question')}
      isEmpty={isEmpty}
      errorText={Object.values(errors)[0]}
    >
      <AppText color="onSurfaceVariant">{`Ask up to ${MAX_SCREENING_QUESTIONS}. Applicants answer them when they apply.`}</AppText>
      <QuestionList {...{ questions, errors, selection, onChange }} />
    </SheetRow>
  );
}
