import type { Generated } from 'kysely';

import type { JsonText } from '../../platform/database/columns';
import type { StoredDocument } from './stored-document';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    documents: StoredDocument & { contentHash: string };
    /** The remaining work of migrateLegacyFiles(). */
    unmigrated_documents: { id: Generated<number>; documents: JsonText<StoredDocument[]> };
  }
}
