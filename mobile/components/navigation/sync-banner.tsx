import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { WarningCircleIcon, WifiSlashIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useIsOnline } from '@/lib/offline/connectivity';
import { useHasUnstoredWrites } from '@/lib/offline/write-queue';
import { createStylesHook } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

import { FailedWritesSheet, useFailedWrites } from './failed-writes-sheet';
import { WriteNoticeBanner } from './write-notice-banner';

/** Tells the user that the app is offline, or that a queued change has failed or is only in memory. */
export function SyncBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasUnstoredWrites = useHasUnstoredWrites();
  const failedWrites = useFailedWrites();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && failedWrites.length === 0) setIsSheetOpen(false);

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      {!isOnline && (
        <Row role="status" justify="center" style={styles.offline}>
          <IconLabel icon={WifiSlashIcon} color="warning" label="Offline" />
        </Row>
      )}
      <WriteNoticeBanner />
      {hasUnstoredWrites && (
        <Row role="alert" style={styles.failure}>
          <IconLabel
            icon={WarningCircleIcon}
            color="error"
            label="This device’s storage is full. Keep Hirebell open until your changes are sent, or free up some space."
          />
        </Row>
      )}
      {isOnline && failedWrites.length > 0 && (
        <>
          <Touchable onPress={() => setIsSheetOpen(true)} style={styles.failure}>
            <IconLabel
              icon={WarningCircleIcon}
              color="error"
              label={`${formatCount(failedWrites.length, 'change')} couldn’t be saved`}
            />
            <AppText variant="metadata" weight="bold" color="error">
              Review
            </AppText>
          </Touchable>
          <FailedWritesSheet visible={isSheetOpen} failedWrites={failedWrites} onClose={() => setIsSheetOpen(false)} />
        </>
      )}
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  offline: { paddingVertical: 6, backgroundColor: colors.warningContainer },
  failure: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.errorContainer,
  },
}));
