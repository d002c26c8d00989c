import {
  MAX_SUPPORT_BODY_LENGTH,
  newSupportRequestSchema,
  SUPPORT_TOPIC_LABELS,
  supportTopicSchema,
  type SupportTopic,
} from '@hirebell/contracts/support';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppButton } from '@/components/ui/app-button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { PaperPlaneTiltIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStoredText } from '@/hooks/use-stored-text';
import { supportRequestWrite } from '@/lib/api/account-writes';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { spacing } from '@/lib/theme/metrics';

import { SupportHistory } from './support-history';
import { useJobOptions } from './use-job-options';

const TOPIC_QUESTION = 'What do you need?';
const supportFormSchema = newSupportRequestSchema.omit({ id: true });

interface SupportFormProps {
  header: ReactNode;
  attachedJobId?: string;
  defaultTopic?: SupportTopic;
  /** Unsent text that the user typed earlier takes precedence. */
  defaultBody?: string;
  onQueued(requestId: string): void;
}

export function SupportForm({
  header,
  attachedJobId,
  defaultTopic = 'wording',
  defaultBody,
  onQueued,
}: SupportFormProps) {
  const jobOptions = useJobOptions(attachedJobId);
  const [body, setBody] = useStoredText('support', defaultBody);

  /** Until the user chooses, the job is the attached one, or else the first in the picker. */
  function resolveJobId(chosenJobId: string | null | undefined): string | null {
    return chosenJobId === undefined ? (attachedJobId ?? jobOptions[0]?.value ?? null) : chosenJobId;
  }

  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: supportFormSchema,
    defaultValues: { topic: defaultTopic, body: '' },
    async onSubmit(values) {
      const id = randomUUID();
      await enqueueWrite(supportRequestWrite, { ...values, id, jobId: resolveJobId(values.jobId) });
      setBody(null);
      onQueued(id);
    },
  });
  const { field: jobField } = useController({ control, name: 'jobId' });
  const { field: topicField } = useController({ control, name: 'topic' });
  const {
    field: { ref: bodyRef, onChange: setFormBody },
    fieldState: bodyState,
  } = useController({ control, name: 'body' });
  useEffect(() => void setFormBody(body), [body, setFormBody]);
  const jobId = resolveJobId(jobField.value);

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bodyOffsetRef = useRef(0);

  async function submitRequest(): Promise<void> {
    // Focus reveals only the caret, and the error is below the field.
    if (!(await form.trigger('body')))
      scrollRef.current?.scrollTo({ y: bodyOffsetRef.current - spacing.lg, animated: false });
    submitForm();
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <AppButton label="Send request" icon={PaperPlaneTiltIcon} loading={isSubmitting} onPress={submitRequest} />
      }
    >
      {errorText && <Notice tone="error" text={errorText} />}
      <SelectField
        label="Job"
        helperText={jobId ? 'We attach this ad, so you don’t need to paste it.' : undefined}
        options={jobOptions}
        value={jobId}
        onChange={jobField.onChange}
      />
      <Column role="radiogroup" aria-label={TOPIC_QUESTION}>
        <ListGroup caption={TOPIC_QUESTION}>
          {supportTopicSchema.options.map((topic) => (
            <ChoiceRow
              key={topic}
              role="radio"
              label={SUPPORT_TOPIC_LABELS[topic]}
              checked={topicField.value === topic}
              onPress={() => topicField.onChange(topic)}
            />
          ))}
        </ListGroup>
      </Column>
      <Column onLayout={(event) => (bodyOffsetRef.current = event.nativeEvent.layout.y)}>
        <TextField
          ref={bodyRef}
          value={body}
          onChangeText={setBody}
          errorText={bodyState.error?.message}
          label="How can we help?"
          placeholder="Tell us who you hope to hire, and what’s happened so far."
          helperText="We answer by email."
          multiline
          maxLength={MAX_SUPPORT_BODY_LENGTH}
        />
      </Column>
      <SupportHistory />
    </Screen>
  );
}
