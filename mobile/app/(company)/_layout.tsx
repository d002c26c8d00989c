import { Redirect, Stack, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { PushListener } from '@/components/notifications/push-listener';
import { useSessionUser } from '@/context/session-provider';
import { setReturnHref } from '@/lib/navigation';
import { isPushSupported } from '@/lib/platform/push';

export default function CompanyLayout() {
  const user = useSessionUser();
  const currentHref = useUnstableGlobalHref();
  // A link opened while signed out is resumed after sign-in; the screen of a sign-out is not.
  const [requestedHref] = useState(user ? '/' : currentHref);
  useEffect(() => setReturnHref(requestedHref as Href), [requestedHref]);

  if (!user) return <Redirect href="/welcome" />;
  if (!user.company) return <Redirect href="/create-company" />;
  return (
    <>
      <Stack key={user.company.id} screenOptions={{ headerShown: false }} />
      {isPushSupported && <PushListener />}
    </>
  );
}
