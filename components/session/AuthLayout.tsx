import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';

/** Leads on as soon as someone is signed in. */
export function AuthLayout(): ReactElement {
  const { status, token, returnTo } = useAppSelector(({ session }) => session);
  const [tokenOnArrival] = useState(token);
  const { code } = useGlobalSearchParams();
  // On a shared tablet, a mailed invite or reset link may be opened while another is signed in.
  const isUsingLink = code !== undefined && token === tokenOnArrival;
  if (status === 'signedIn' && !isUsingLink) return <Redirect href={returnTo ?? '/'} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
