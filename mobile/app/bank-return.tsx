import { router } from 'expo-router';
import { useEffect } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { EmptyState } from '@/components/ui/empty-state';
import { ShieldCheckIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { CHALLENGE_RETURN, closeBankPopup } from '@/lib/platform/bank-page';

/** Where the bank's page leads. Its parameters are ignored: the screen that opened the page asks the server. */
export default function BankReturnRoute() {
  useEffect(() => {
    if (CHALLENGE_RETURN === 'web') closeBankPopup();
    // Android delivers the link to the router as well as to the browser session.
    else if (router.canGoBack()) router.back();
  }, []);

  return (
    <Screen>
      <EmptyState
        illustration={<SpotIllustration icon={ShieldCheckIcon} />}
        title="You’re back from your bank"
        text="Hirebell shows the result where you started, so you can close this window."
        action={{ label: 'Open Hirebell', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
