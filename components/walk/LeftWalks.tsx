import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { findInterruptedStep } from '@/store/walk/photos';
import { isAtCamera } from '@/store/walk/slice';
import { queueDrafts } from '@/store/walk/thunks';

/** Android may end the app to make room for the camera. On the next start, this leads back to that question. */
function useReturnFromCamera(): void {
  const dispatch = useAppDispatch();
  // Unlike a plain effect, this waits until the router can navigate.
  useFocusEffect(
    useCallback(() => {
      const step = dispatch(findInterruptedStep());
      if (step) router.navigate(`/walk/${step.audit.id}`);
    }, [dispatch]),
  );
}

/** Queues the drafts of every walk that is not on screen: left by the system's Back, by a link, or by the app's end. */
export function LeftWalks(): null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const path = usePathname();
  const left = useAppSelector(
    ({ walks }) =>
      Object.values(walks).filter((walk) => path !== `/walk/${walk.auditId}` && !isAtCamera(walk)),
    shallowEqual,
  );
  useEffect(() => {
    for (const { auditId } of left) dispatch(queueDrafts(auditId)).catch(toast.error);
  }, [left, dispatch, toast]);
  useReturnFromCamera();
  return null;
}
