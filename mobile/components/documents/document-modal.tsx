import type { DocumentLinks } from '@hirebell/contracts/documents';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/navigation/app-frame';
import { AppChip } from '@/components/ui/app-chip';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppModal } from '@/components/ui/app-modal';
import { AppText } from '@/components/ui/app-text';
import { FileTextIcon, MagnifyingGlassMinusIcon, MagnifyingGlassPlusIcon, XIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { ToastHost } from '@/components/ui/toast';
import { createStylesHook } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { DocumentContent } from './document-content';
import { DocumentHeader } from './document-header';
import { useDocumentViewer } from './use-document-viewer';

const ZOOM_STEP = 0.5;
const MAX_ZOOM = 3;

interface DocumentModalProps {
  document: DocumentLinks;
  visible: boolean;
  onClose(): void;
}

function FullScreenViewer({ document, onClose }: Omit<DocumentModalProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const viewer = useDocumentViewer(document);
  const [settings, setSettings] = useState({ zoom: 1, isTextMode: false });
  const { zoom, isTextMode } = settings;
  const hasTextMode = viewer.rendering?.hasTextMode;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <DocumentHeader document={document} viewer={viewer}>
        <AppIconButton icon={XIcon} label="Close" color="onSurface" onPress={onClose} />
      </DocumentHeader>
      <DocumentContent document={document} viewer={viewer} settings={settings} />
      <ToastHost />
      {!viewer.failure && (
        <Row wrap justify={hasTextMode ? 'space-between' : 'center'} style={styles.toolbar}>
          {hasTextMode && (
            <AppChip
              role="checkbox"
              icon={FileTextIcon}
              label="Text only"
              selected={isTextMode}
              onPress={() => setSettings({ zoom: 1, isTextMode: !isTextMode })}
            />
          )}
          <Row gap="xs">
            <AppIconButton
              icon={MagnifyingGlassMinusIcon}
              label="Zoom out"
              repeatable
              color="onSurface"
              disabled={zoom === 1}
              onPress={() => setSettings({ isTextMode, zoom: zoom - ZOOM_STEP })}
            />
            <AppText
              variant="label"
              align="center"
              aria-live="polite"
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              style={styles.zoomLabel}
            >
              {`${zoom * 100}%`}
            </AppText>
            <AppIconButton
              icon={MagnifyingGlassPlusIcon}
              label="Zoom in"
              repeatable
              color="onSurface"
              disabled={zoom === MAX_ZOOM}
              onPress={() => setSettings({ isTextMode, zoom: zoom + ZOOM_STEP })}
            />
          </Row>
        </Row>
      )}
    </View>
  );
}

export function DocumentModal({ document, visible, onClose }: DocumentModalProps) {
  return (
    <AppModal fullScreen visible={visible} title={document.fileName} onClose={onClose}>
      <AppFrame>
        <FullScreenViewer key={document.id} document={document} onClose={onClose} />
      </AppFrame>
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  zoomLabel: { minWidth: 44 },
}));
