import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { writeDefinitions } from '@/lib/api/write-definitions';
import { isUnreadableWrite } from '@/lib/offline/stored-write';
import { retryWrite } from '@/lib/offline/write-queue';
import { deleteWrite, writeStore } from '@/lib/offline/write-store';
import { useStore } from '@/lib/store';

interface FailedWrite {
  id: string;
  title: string;
  text?: string;
  reason: string;
  isRetryable: boolean;
}

/** Returns the failed writes that no screen of their own shows. */
export function useFailedWrites(): FailedWrite[] {
  return useStore(writeStore).flatMap((write) => {
    const { id, type, payload, failure } = write;
    if (!failure) return [];
    const description = isUnreadableWrite(write)
      ? { title: 'An unsent change couldn’t be read', text: write.payload }
      : writeDefinitions.find((definition) => definition.type === type)?.describeFailure?.(payload);
    return description ? [{ ...description, id, reason: failure.text, isRetryable: !isUnreadableWrite(write) }] : [];
  });
}

export function FailedWritesSheet({
  failedWrites,
  ...sheetProps
}: {
  failedWrites: FailedWrite[];
  visible: boolean;
  onClose(): void;
}) {
  const retryableWrites = failedWrites.filter(({ isRetryable }) => isRetryable);
  const footer = retryableWrites.length > 1 && (
    <AppButton label="Retry all" onPress={() => retryableWrites.forEach(({ id }) => void retryWrite(id))} />
  );
  return (
    <Sheet {...sheetProps} title="Not saved" footer={footer}>
      {failedWrites.map(({ id, title, text, reason, isRetryable }) => (
        <Column key={id} gap="sm">
          <AppText variant="cardTitle">{title}</AppText>
          {Boolean(text) && <AppText selectable>{text}</AppText>}
          <AppText variant="metadata" color="error">
            {reason}
          </AppText>
          <Row>
            {isRetryable && (
              <AppButton
                compact
                variant="secondary"
                label="Retry"
                onPress={() => void retryWrite(id)}
                style={flexStyles.fill}
              />
            )}
            <AppButton
              compact
              variant="destructive"
              label="Discard"
              onPress={() => void deleteWrite(id)}
              style={flexStyles.fill}
            />
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
