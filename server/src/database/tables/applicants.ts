import type { Stage } from '@hirebell/contracts/applicants';
import type { Generated } from 'kysely';

export interface ApplicantTables {
  applicants: {
    jobId: string;
    id: string;
    companyId: string;
    name: string;
    email: string;
    phone: string | null;
    sourceBoardId: string;
    stage: Generated<Stage>;
    appliedAt: Date;
  };
  unread_applicants: { userId: string; jobId: string; applicantId: string };
  unread_applicant_counts: { userId: string; jobId: string; unreadCount: number };
}
