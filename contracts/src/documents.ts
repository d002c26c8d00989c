import { z } from 'zod';

/** A résumé or a mail attachment. Both URLs are signed and short-lived. */
export const documentLinksSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  byteCount: z.number(),
  fileUrl: z.string(),
  /** Null when the file can only be downloaded. */
  viewerUrl: z.string().nullable(),
});
export type DocumentLinks = z.output<typeof documentLinksSchema>;

export type DocumentFormat = 'pdf' | 'docx' | 'doc' | 'text' | 'image';

export const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const FORMATS_BY_MIME_TYPE: Record<string, DocumentFormat> = {
  'application/pdf': 'pdf',
  [DOCX_MIME_TYPE]: 'docx',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.template': 'docx',
  'application/msword': 'doc',
  'text/plain': 'text',
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/webp': 'image',
  'image/gif': 'image',
  'image/avif': 'image',
  'image/bmp': 'image',
  // Only WebKit decodes these. Elsewhere the viewer reports a failed render.
  'image/heic': 'image',
  'image/heif': 'image',
};

/** Returns undefined for a type that the viewer cannot render. */
export function getDocumentFormat(mimeType: string): DocumentFormat | undefined {
  return FORMATS_BY_MIME_TYPE[mimeType];
}

export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1024);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${Number((kilobyteCount / 1024).toFixed(1))} MB`;
}

/** A JSON message from the viewer page to the app. */
export const viewerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rendered'), pageCount: z.number().optional(), hasTextMode: z.boolean().optional() }),
  z.object({ type: z.literal('resized'), contentHeight: z.number() }),
  z.object({
    type: z.literal('failed'),
    reason: z.enum(['password_protected', 'unreadable', 'link_expired', 'unavailable']),
  }),
  z.object({ type: z.literal('link_pressed'), url: z.string().regex(/^(https?|mailto|tel):/) }),
]);
export type ViewerEvent = z.output<typeof viewerEventSchema>;

/** A message from the app to the viewer page. */
export interface ViewerSettings {
  /** 1 fits the document to the width. */
  zoom: number;
  /** Shows a PDF's text reflowed to the width, instead of its pages. */
  isTextMode: boolean;
}
