import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { UsersIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useListedJobs } from '@/hooks/use-listed-jobs';

/** Accounts for the part of the Jobs badge that no card under Active shows. */
export function ClosedUnreadRow({ style }: { style?: StyleProp<ViewStyle> }) {
  const unreadCount = useListedJobs('closed').reduce((total, job) => total + job.newApplicantCount, 0);
  if (unreadCount === 0) return null;
  return (
    <View style={style}>
      <ListGroup>
        <ListRow
          icon={UsersIcon}
          label={`${formatCount(unreadCount, 'new applicant')} in closed jobs`}
          onPress={() => router.setParams({ tab: 'closed' })}
        />
      </ListGroup>
    </View>
  );
}
