import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useSessionExpired, useToken } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectHasPlant, selectSignedIn } from '@/store/session/selectors';
import { returnToChanged } from '@/store/session/slice';
import { PlantShell } from './PlantShell';

function useCurrentHref(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const query = Object.entries(useGlobalSearchParams()).flatMap(([name, value]) =>
    typeof value === 'string' && !segments.includes(`[${name}]`) ? [[name, value]] : [],
  );
  return query.length > 0 ? `${pathname}?${new URLSearchParams(query)}` : pathname;
}

/** Remembers the screen that was asked for, such as a mail's link to a finding. */
function ToSignIn({ remember }: { remember: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const [href] = useState(useCurrentHref());
  useEffect(() => {
    if (remember) dispatch(returnToChanged(href));
  }, [dispatch, href, remember]);
  return <Redirect href="/auth/sign-in" />;
}

export function SignedInLayout(): ReactElement {
  const signedIn = useAppSelector(selectSignedIn);
  const hasPlant = useAppSelector(selectHasPlant);
  const token = useToken();
  const expired = useSessionExpired();
  const [arrivedSignedIn] = useState(signedIn);
  if (!signedIn) return <ToSignIn remember={expired || !arrivedSignedIn} />;
  return hasPlant ? <PlantShell key={token} /> : <Redirect href="/setup" />;
}
