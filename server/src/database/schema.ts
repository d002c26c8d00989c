import type { Selectable } from 'kysely';

import type { AccountTables } from './tables/accounts';
import type { ApplicantTables } from './tables/applicants';
import type { BillingTables } from './tables/billing';
import type { BoardTables } from './tables/boards';
import type { CareersTables } from './tables/careers';
import type { CompanyTables } from './tables/companies';
import type { InfrastructureTables } from './tables/infrastructure';
import type { JobTables } from './tables/jobs';
import type { MessageTables } from './tables/messages';

export interface DatabaseSchema
  extends
    InfrastructureTables,
    AccountTables,
    CompanyTables,
    JobTables,
    BoardTables,
    BillingTables,
    CareersTables,
    ApplicantTables,
    MessageTables {}

export type TableRow<Table extends keyof DatabaseSchema> = Selectable<DatabaseSchema[Table]>;
