import type { DocumentLinks } from '@hirebell/contracts/documents';
import { Platform, StyleSheet } from 'react-native';

import { openLink } from '@/components/navigation/open-link';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { DownloadSimpleIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { spacing } from '@/lib/theme/metrics';

import { useDocumentDownload } from './use-document-download';
import type { ViewerFailure } from './use-document-viewer';

const LOAD_FAILURE = { title: 'This file didn’t load', text: 'Try again, or download it.' };

const FAILURE_TEXTS: Record<ViewerFailure, { title: string; text: string }> = {
  unsupported: { title: 'No preview for this kind of file', text: 'Download it to open it in another app.' },
  password_protected: { title: 'This file has a password', text: 'Download it, and ask the sender for the password.' },
  unreadable: { title: 'We couldn’t show this file', text: 'It may be damaged. Download it to try another app.' },
  offline: { title: 'You’re offline', text: 'This file will open when you’re back online.' },
  link_expired: LOAD_FAILURE,
  unavailable: LOAD_FAILURE,
};

interface DocumentFallbackProps {
  document: DocumentLinks;
  failure: ViewerFailure;
  onRetry(): void;
}

/** Says why a document is not shown, and offers the download. */
export function DocumentFallback({ document, failure, onRetry }: DocumentFallbackProps) {
  const download = useDocumentDownload(document);
  const texts = FAILURE_TEXTS[failure];

  return (
    <Column gap="xs" justify="center" style={styles.fallback}>
      <AppText weight="semibold" align="center">
        {texts.title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {texts.text}
      </AppText>
      {failure !== 'offline' && (
        <Row wrap justify="center" style={styles.actions}>
          {texts === LOAD_FAILURE && <AppButton compact variant="secondary" label="Try again" onPress={onRetry} />}
          <AppButton {...download.buttonProps} compact icon={DownloadSimpleIcon} offlineLabel="Connect to download" />
          {Platform.OS !== 'web' && (
            <AppButton compact variant="text" label="Open in browser" onPress={() => openLink(document.fileUrl)} />
          )}
        </Row>
      )}
      {download.errorText && (
        <AppText role="alert" color="error" align="center">
          {download.errorText}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  actions: { marginTop: spacing.md },
});
