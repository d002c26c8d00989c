import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { XIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { dismissWriteNotices, useWriteNotices } from '@/lib/offline/write-notices';
import { createStylesHook } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

export function WriteNoticeBanner() {
  const styles = useStyles();
  const texts = useWriteNotices();
  if (texts.length === 0) return null;

  return (
    <Row role="alert" style={styles.banner}>
      <Column fill gap="xs">
        {texts.map((text) => (
          <AppText key={text} variant="metadata" color="warning">
            {text}
          </AppText>
        ))}
      </Column>
      <AppIconButton icon={XIcon} label="Dismiss notice" color="warning" onPress={dismissWriteNotices} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { padding: spacing.sm, paddingLeft: spacing.lg, backgroundColor: colors.warningContainer },
}));
