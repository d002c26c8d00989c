import { formatCount } from '@hirebell/contracts/text';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { showErrorToast } from '@/components/ui/error-toast';
import { Notice } from '@/components/ui/notice';
import { retryAllDeliveries } from '@/lib/api/messages';
import { spacing } from '@/lib/theme/metrics';

/** Offers to send again the messages that an outage of the mail server failed. */
export function RetryAllNotice({ messageCount }: { messageCount: number }) {
  const retryMutation = useMutation({
    mutationFn: retryAllDeliveries,
    onError: showErrorToast,
  });
  if (messageCount === 0) return null;

  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        title={`${formatCount(messageCount, 'message')} didn’t go out`}
        text="Our mail server had a problem. Nothing you wrote is lost."
      >
        <AppButton
          compact
          variant="inverse"
          label="Retry all"
          offlineLabel="Connect to retry"
          loading={retryMutation.isPending}
          onPress={() => retryMutation.mutate()}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
