import type { Job } from '@hirebell/contracts/jobs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BulkMessageSheet } from '@/components/messages/bulk-message-sheet';
import { ChatCircleIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createPastApplicantsQuery } from '@/lib/api/past-applicants';
import { formatNameList } from '@/lib/applicants/name-list';
import { spacing } from '@/lib/theme/metrics';

/** PastApplicantList in one row, for a sheet about a live job's next round. Renders nothing without anyone to email. */
export function PastApplicantSummary({ job }: { job: Job }) {
  const [isMessaging, setIsMessaging] = useState(false);
  const { data: applicants = [] } = useScreenQuery(
    createPastApplicantsQuery({ title: job.title, previousJobId: job.id }),
  );
  const recipients = applicants.filter(({ email }) => email !== null);
  if (recipients.length === 0) return null;

  return (
    <Column style={styles.row}>
      <ListRow
        icon={ChatCircleIcon}
        label="Ask people you liked first"
        description={`${formatNameList(recipients.map(({ name }) => name))} · It’s free`}
        onPress={() => setIsMessaging(true)}
      />
      <BulkMessageSheet
        isNewRound
        jobId={job.id}
        applicants={recipients}
        visible={isMessaging}
        onClose={() => setIsMessaging(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
});
