import type { DocumentLinks } from '@hirebell/contracts/documents';
import { useState } from 'react';

import { AppIcon } from '@/components/ui/app-icon';
import { CaretRightIcon } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { DocumentLabel } from './document-label';
import { DocumentModal } from './document-modal';

/** A compact row that opens a document in full screen. */
export function DocumentRow({ document }: { document: DocumentLinks }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <DocumentLabel document={document} />
        <AppIcon icon={CaretRightIcon} size={16} />
      </Touchable>
      <DocumentModal document={document} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
