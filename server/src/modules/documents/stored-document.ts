/** A document never changes, so a row that references one keeps this copy in a JSON column. */
export interface StoredDocument {
  id: string;
  companyId: string;
  fileName: string;
  mimeType: string;
  byteCount: number;
}

export type DocumentKey = Pick<StoredDocument, 'companyId' | 'id'>;
