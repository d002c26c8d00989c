import {
  getAnswerOptions,
  MAX_CHOICE_COUNT,
  MAX_PROMPT_LENGTH,
  type ScreeningQuestion,
} from '@hirebell/contracts/jobs';
import { replaceChoices } from '@hirebell/contracts/question-input';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { ChipGroup, MultiChipGroup } from '@/components/ui/app-chip';
import { AppIcon } from '@/components/ui/app-icon';
import { FieldFrame } from '@/components/ui/field-frame';
import { PencilSimpleIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { TextSelection } from '@/lib/platform/long-text-input';
import { spacing } from '@/lib/theme/metrics';

import { AutoHeightField } from './auto-height-field';
import { describeQuestion, QUESTION_TYPE_OPTIONS } from './field-text';

interface QuestionCardProps {
  question: ScreeningQuestion;
  label: string;
  isExpanded: boolean;
  selection?: TextSelection;
  promptErrorText?: string;
  optionsErrorText?: string;
  onToggle(): void;
  onChange(question: ScreeningQuestion): void;
  onRemove(): void;
}

export function QuestionCard({
  question,
  label,
  isExpanded,
  selection,
  promptErrorText,
  optionsErrorText,
  onToggle,
  onChange,
  onRemove,
}: QuestionCardProps) {
  if (!isExpanded && !promptErrorText && !optionsErrorText) {
    return (
      <ListRow
        label={question.prompt.trim() || label}
        description={describeQuestion(question)}
        trailing={<AppIcon icon={PencilSimpleIcon} size={18} />}
        onPress={onToggle}
      />
    );
  }

  const answerOptions = [...new Set(getAnswerOptions(question))]
    .filter((answer) => answer.trim() !== '')
    .map((answer) => ({ value: answer, label: answer }));

  return (
    <Column gap="md" style={styles.form}>
      <AutoHeightField
        label={label}
        placeholder="Can you work weekends?"
        autoFocus={question.prompt === '' || Boolean(promptErrorText)}
        maxLength={MAX_PROMPT_LENGTH}
        value={question.prompt}
        selection={selection}
        errorText={promptErrorText}
        onChangeText={(prompt) => onChange({ ...question, prompt })}
      />
      <ChipGroup
        label="Answer type"
        options={QUESTION_TYPE_OPTIONS}
        value={question.type}
        onChange={(type) => onChange({ ...question, type })}
      />
      {question.type === 'single_choice' && (
        <AutoHeightField
          minLineCount={3}
          label="Choices"
          helperText={`One choice on each line, up to ${MAX_CHOICE_COUNT}.`}
          autoFocus={Boolean(optionsErrorText)}
          value={question.options.join('\n')}
          errorText={optionsErrorText}
          onChangeText={(text) => onChange(replaceChoices(question, text.split('\n')))}
        />
      )}
      {answerOptions.length > 0 && (
        <FieldFrame
          optional
          label="Preferred answers"
          helperText="Only your team sees this. It helps you filter applicants, and turns nobody away."
        >
          <MultiChipGroup
            label="Preferred answers"
            columnCount={2}
            options={answerOptions}
            values={question.preferredAnswers ?? []}
            onChange={(preferredAnswers) => onChange({ ...question, preferredAnswers })}
          />
        </FieldFrame>
      )}
      <SwitchRow
        label="Answer required"
        checked={question.required}
        onChange={(required) => onChange({ ...question, required })}
        style={styles.switchRow}
      />
      <Row wrap>
        <AppButton compact variant="destructive" label="Remove" onPress={onRemove} style={flexStyles.grow} />
        <AppButton compact variant="secondary" label="Collapse" onPress={onToggle} style={flexStyles.grow} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.lg },
  switchRow: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
});
