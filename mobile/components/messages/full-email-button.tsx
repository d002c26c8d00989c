import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { createFullEmailQuery } from '@/lib/api/messages';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';

function FullEmailText({ messageId }: { messageId: string }) {
  const query = useQuery(createFullEmailQuery(messageId));
  return query.data ? <AppText selectable>{query.data.text}</AppText> : <QueryFallback query={query} />;
}

/** The last row of a bubble. Its touch area extends into the bubble's padding. */
export function FullEmailButton({ messageId }: { messageId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <AppText variant="metadata" color="primary">
          Show full email
        </AppText>
      </Touchable>
      <Sheet visible={isOpen} title="Full email" onClose={() => setIsOpen(false)}>
        <FullEmailText messageId={messageId} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    marginTop: -spacing.md,
    marginBottom: -10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
