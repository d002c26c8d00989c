import type { DocumentLinks } from '@hirebell/contracts/documents';
import type { ReactNode } from 'react';

import { AppIconButton } from '@/components/ui/app-icon-button';
import { DownloadSimpleIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { createStylesHook } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

import { DocumentLabel } from './document-label';
import { useDocumentDownload } from './use-document-download';
import type { DocumentViewerState } from './use-document-viewer';

interface DocumentHeaderProps {
  document: DocumentLinks;
  viewer: DocumentViewerState;
  /** Buttons after Download. */
  children?: ReactNode;
}

export function DocumentHeader({ document, viewer, children }: DocumentHeaderProps) {
  const styles = useStyles();
  const download = useDocumentDownload(document);
  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="xs" style={styles.titleRow}>
        <Row fill>
          <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
            <DocumentLabel document={document} pageCount={viewer.rendering?.pageCount} />
          </MaxFontScaleContext>
        </Row>
        {!viewer.failure && <AppIconButton {...download.buttonProps} icon={DownloadSimpleIcon} color="onSurface" />}
        {children}
      </Row>
      {download.errorText && <Notice tone="error" text={download.errorText} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { padding: spacing.sm, borderBottomWidth: 1, borderColor: colors.surfaceVariant },
  titleRow: { minHeight: 48, paddingLeft: spacing.sm },
}));
