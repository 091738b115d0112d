import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { findInterruptedStep, recoverPhotos } from '@/store/walk/photos';

/** Android may end the app to make room for the camera. On the next start, this leads back to that question. */
export function useReturnFromCamera(): void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  // Unlike a plain effect, this waits until the router can navigate.
  useFocusEffect(
    useCallback(() => {
      const step = dispatch(findInterruptedStep());
      if (!step) return;
      dispatch(recoverPhotos(step)).catch(toast.error);
      router.navigate(`/walk/${step.audit.id}`);
    }, [dispatch, toast]),
  );
}
