import { MAX_PROMPT_LENGTH, type ScreeningQuestion } from '@hirebell/contracts/jobs';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { ChipGroup } from '@/components/ui/app-chip';
import { AppIcon } from '@/components/ui/app-icon';
import { PencilSimpleIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/lib/theme/metrics';

import { AutoHeightField } from './auto-height-field';
import { describeQuestion, QUESTION_TYPE_OPTIONS } from './field-text';

interface QuestionCardProps {
  question: ScreeningQuestion;
  label: string;
  isExpanded: boolean;
  promptErrorText?: string;
  optionsErrorText?: string;
  onToggle(): void;
  onChange(changes: Partial<ScreeningQuestion>): void;
  onRemove(): void;
}

export function QuestionCard({
  question,
  label,
  isExpanded,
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

  return (
    <Column gap="md" style={styles.form}>
      <AutoHeightField
        label={label}
        placeholder="Can you work weekends?"
        autoFocus={question.prompt === '' || Boolean(promptErrorText)}
        maxLength={MAX_PROMPT_LENGTH}
        value={question.prompt}
        errorText={promptErrorText}
        onChangeText={(prompt) => onChange({ prompt })}
      />
      <ChipGroup
        label="Answer type"
        options={QUESTION_TYPE_OPTIONS}
        value={question.type}
        onChange={(type) => onChange({ type })}
      />
      {question.type === 'single_choice' && (
        <AutoHeightField
          minLineCount={3}
          label="Choices"
          helperText="One choice on each line."
          autoFocus={Boolean(optionsErrorText)}
          value={question.options.join('\n')}
          errorText={optionsErrorText}
          onChangeText={(text) => onChange({ options: text.split('\n') })}
        />
      )}
      <SwitchRow
        label="Answer required"
        checked={question.required}
        onChange={(required) => onChange({ required })}
        style={styles.switchRow}
      />
      <Row>
        <AppButton compact variant="destructive" label="Remove" onPress={onRemove} style={flexStyles.fill} />
        <AppButton compact variant="secondary" label="Done" onPress={onToggle} style={flexStyles.fill} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.lg },
  switchRow: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
});
