import type { InterviewStatus } from '@hirebell/contracts/interview-summary';
import type { Generated } from 'kysely';
import type { JsonText } from '../../platform/database/columns';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** `startTimes` are distinct UTC times in ascending order. */
    interview_invitations: { jobId: string; id: string; startTimes: JsonText<string[]> };
    interviews: {
      /** Also the UID of the calendar event. */
      id: string;
      applicantId: string;
      companyId: string;
      /** Null once a later interview has followed this one. */
      latestFlag: Generated<1 | null>;
      status: InterviewStatus;
      invitationId: string | null;
      lastOfferedTime: Date | null;
      /** The member who gets the pushes and the calendar event. */
      interviewerId: string | null;
      startTime: Date | null;
      endTime: Date | null;
      durationMinutes: number;
      location: string;
      /** The SEQUENCE of the calendar event that was sent last. */
      sequence: Generated<number>;
      createdAt: Date;
    };
    /** Serializes a company's bookings. The company's own row would block its checkouts and every insert that references it. */
    interview_locks: { companyId: string };
  }
}
