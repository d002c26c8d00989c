import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MegaphoneIcon, UsersIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';
import { useListedJobs } from '@/hooks/use-listed-jobs';

/** Shows under Active what waits for the user under Drafts and Closed. */
export function OtherTabLinks({ style }: { style?: StyleProp<ViewStyle> }) {
  const { isOwner } = useMembership();
  const drafts = useListedJobs('drafts');
  const closedJobs = useListedJobs('closed');
  const requestCount = drafts.filter((job) => isOwner && job.publishRequestedAt).length;
  const unreadCount = closedJobs.reduce((total, job) => total + job.newApplicantCount, 0);
  if (requestCount + unreadCount === 0) return null;
  return (
    <View style={style}>
      <ListGroup>
        {requestCount > 0 && (
          <ListRow
            icon={MegaphoneIcon}
            label={`${formatCount(requestCount, 'draft')} ready to publish`}
            onPress={() => router.setParams({ tab: 'drafts' })}
          />
        )}
        {unreadCount > 0 && (
          <ListRow
            icon={UsersIcon}
            label={`${formatCount(unreadCount, 'unread applicant')} in closed jobs`}
            onPress={() => router.setParams({ tab: 'closed' })}
          />
        )}
      </ListGroup>
    </View>
  );
}
