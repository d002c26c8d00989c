import { Redirect, Stack } from 'expo-router';

import { useSessionUser } from '@/context/session-provider';
import { getReturnHref } from '@/lib/navigation';

function ReturnRedirect() {
  return <Redirect href={getReturnHref()} />;
}

export default function AuthLayout() {
  return useSessionUser() ? <ReturnRedirect /> : <Stack screenOptions={{ headerShown: false }} />;
}
