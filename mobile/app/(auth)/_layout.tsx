import { Redirect, Stack, usePathname } from 'expo-router';

import { useSessionUser } from '@/context/session-provider';
import { getReturnHref } from '@/lib/navigation';

/** A signed-in user reaches these from Change password and from the password-changed email. */
const RESET_PATHS = ['/reset-password', '/new-password'];

function ReturnRedirect() {
  return <Redirect href={getReturnHref()} />;
}

export default function AuthLayout() {
  const isResetPath = RESET_PATHS.includes(usePathname());
  return useSessionUser() && !isResetPath ? <ReturnRedirect /> : <Stack screenOptions={{ headerShown: false }} />;
}
