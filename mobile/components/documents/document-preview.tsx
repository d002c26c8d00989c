import type { DocumentLinks } from '@hirebell/contracts/documents';
import { useState } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { ArrowsOutIcon } from '@/components/ui/icons';
import { createStylesHook } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';

import { DocumentContent } from './document-content';
import { DocumentHeader } from './document-header';
import { DocumentModal } from './document-modal';
import { useDocumentViewer } from './use-document-viewer';

/** One A4 page at the width of a phone. */
const MAX_PREVIEW_HEIGHT = 520;

function PreviewCard({ document }: { document: DocumentLinks }) {
  const styles = useStyles();
  const viewer = useDocumentViewer(document);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { failure, contentHeight = MAX_PREVIEW_HEIGHT } = viewer;

  return (
    <View style={styles.card}>
      <DocumentHeader document={document} viewer={viewer}>
        {!failure && (
          <AppIconButton
            icon={ArrowsOutIcon}
            label="Full screen"
            color="onSurface"
            onPress={() => setIsFullScreen(true)}
          />
        )}
      </DocumentHeader>
      <DocumentContent document={document} viewer={viewer} height={Math.min(contentHeight, MAX_PREVIEW_HEIGHT)} />
      {!failure && contentHeight > MAX_PREVIEW_HEIGHT && (
        <AppButton compact variant="text" label="Keep reading" onPress={() => setIsFullScreen(true)} />
      )}
      <DocumentModal document={document} visible={isFullScreen} onClose={() => setIsFullScreen(false)} />
    </View>
  );
}

/** A card that shows the start of a document, with full screen and download. */
export function DocumentPreview({ document }: { document: DocumentLinks }) {
  return <PreviewCard key={document.id} document={document} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
}));
