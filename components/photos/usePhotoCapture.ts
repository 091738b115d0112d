import { counted } from '@tierwalk/domain';
import { useRef, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { queuePhoto } from '@/store/photos/queue';

export interface PhotoTarget {
  /** What the photos are of. */
  subject: string;
  /** How many more it takes. */
  room: number;
  onAdd: (id: string) => unknown;
  /** Awaited before the camera or library opens, when the system may end the app, and called again afterwards. */
  onAway?: (away: boolean) => Promise<void>;
}

interface PhotoCapture {
  take: () => void;
  choose: () => void;
  cameraDenied: boolean;
}

export function usePhotoCapture({ subject, room, onAdd, onAway }: PhotoTarget): PhotoCapture {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const toast = useToast();
  const [cameraDenied, setCameraDenied] = useState(false);
  const isOpen = useRef(false);

  async function addFrom(pick: () => Promise<string[]>): Promise<void> {
    if (isOpen.current) return;
    isOpen.current = true;
    try {
      await onAway?.(true);
      const uris = await pick();
      for (const uri of uris.slice(0, room)) await onAdd(await dispatch(queuePhoto(uri, subject)));
      // A browser's file dialog takes no limit.
      if (uris.length > room)
        toast.show({ tone: 'warning', message: `There was room for only ${counted(room, 'more photo')}.` });
    } catch (error) {
      toast.error(error);
    }
    isOpen.current = false;
    await onAway?.(false);
  }

  async function fromCamera(): Promise<string[]> {
    const allowed = await photoPicker.mayUseCamera();
    setCameraDenied(!allowed);
    return allowed ? photoPicker.take() : [];
  }

  return {
    cameraDenied,
    take: () => addFrom(fromCamera),
    choose: () => addFrom(() => photoPicker.choose(room)),
  };
}
