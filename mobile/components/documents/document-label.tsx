import { formatByteCount, getDocumentFormat, type DocumentLinks } from '@hirebell/contracts/documents';
import { formatCount } from '@hirebell/contracts/text';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { FileIcon, FilePdfIcon, FileTextIcon, ImageIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';

const FORMAT_LABELS = {
  pdf: { name: 'PDF', icon: FilePdfIcon },
  docx: { name: 'Word', icon: FileTextIcon },
  doc: { name: 'Word', icon: FileTextIcon },
  text: { name: 'Text', icon: FileTextIcon },
  image: { name: 'Photo', icon: ImageIcon },
  other: { name: 'File', icon: FileIcon },
};

/** An icon, the file name, and a line such as "PDF · 2 pages · 85 KB". */
export function DocumentLabel({ document, pageCount }: { document: DocumentLinks; pageCount?: number }) {
  const { name, icon } = FORMAT_LABELS[getDocumentFormat(document.mimeType) ?? 'other'];
  const details = [name, pageCount && formatCount(pageCount, 'page'), formatByteCount(document.byteCount)];
  return (
    <Row gap="md" style={flexStyles.shrink}>
      <IconTile icon={icon} size={36} />
      <Column style={flexStyles.shrink}>
        <AppText variant="label" numberOfLines={2}>
          {document.fileName}
        </AppText>
        <AppText variant="metadata" weight="regular" color="onSurfaceVariant" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}
