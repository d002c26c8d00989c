import { router } from 'expo-router';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { EmptyState } from '@/components/ui/empty-state';
import { MagnifyingGlassIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute() {
  return (
    <Screen>
      <EmptyState
        illustration={<SpotIllustration icon={MagnifyingGlassIcon} />}
        title="We can’t find that page"
        text="The link may be old or incomplete."
        action={{ label: 'Open Hirebell', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
