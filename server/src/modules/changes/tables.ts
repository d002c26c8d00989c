export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    company_revisions: { companyId: string; revision: number };
  }
}
