import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/metrics';

import { AppButton, type AppButtonProps } from './app-button';
import { AppText } from './app-text';
import { Column } from './layout';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  text?: string;
  action?: AppButtonProps;
}

export function EmptyState({ illustration, title, text, action }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      {illustration}
      <AppText role="heading" aria-level={2} variant="section" align="center" style={styles.text}>
        {title}
      </AppText>
      {text && (
        <AppText color="onSurfaceVariant" align="center" style={styles.text}>
          {text}
        </AppText>
      )}
      {action && <AppButton {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 180, marginTop: spacing.md },
});
