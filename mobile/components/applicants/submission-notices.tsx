import type { Applicant } from '@hirebell/contracts/applicants';
import { hasSameFirstName } from '@hirebell/contracts/names';

import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/context/session-provider';
import { formatDateTime } from '@/lib/time-text';

/** Explains a spam mark, a shared email address or an update. */
export function SubmissionNotices({ applicant }: { applicant: Applicant }) {
  const { timeZone } = useMembership().company;
  const { name, possibleSpam, submittedAt, appliedAt, earlierSubmissions, candidateChanges } = applicant;
  // A change from the candidate's page has its own list.
  const isReapplied = submittedAt > (candidateChanges[0]?.createdAt ?? appliedAt);
  const submittedText = formatDateTime(submittedAt, timeZone);
  const laterSpam = earlierSubmissions.find((other) => other.possibleSpam && other.submittedAt > submittedAt);
  const laterPerson = earlierSubmissions.find(
    (other) => !other.possibleSpam && other.submittedAt > submittedAt && !hasSameFirstName(other.name, name),
  );
  const otherPerson = earlierSubmissions.find(
    (other) => other.submittedAt <= submittedAt && !hasSameFirstName(other.name, name),
  );

  return (
    <>
      {possibleSpam && (
        <Notice
          tone="warning"
          text="A hidden field on the form was filled in. Spam programs do that, but so can autofill. We sent no confirmation email. If they’re real, move them to Reviewing to clear this."
        />
      )}
      {otherPerson && (
        <Notice
          tone="warning"
          title={`${name} and ${otherPerson.name} share this email`}
          text={`${name} applied on ${submittedText}. Older notes, ratings and messages, and the stage, may be about ${otherPerson.name}, whose application is kept below.`}
        />
      )}
      {laterPerson && (
        <Notice
          tone="warning"
          title={`${laterPerson.name} also applied with this email`}
          text={`That changed nothing, because ${name} had an interview or had withdrawn. The application is kept below, and whoever reads that mailbox can switch to it.`}
        />
      )}
      {!otherPerson && isReapplied && (
        <Notice
          tone="info"
          text={`This application was updated on ${submittedText}. Earlier submissions are kept below.`}
        />
      )}
      {laterSpam && (
        <Notice
          tone="info"
          text={`A later application from this email, under the name ${laterSpam.name}, may be spam. It changed nothing and is kept below.`}
        />
      )}
    </>
  );
}
