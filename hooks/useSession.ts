import { activeOnly, type Area, type Plant, type User } from '@tierwalk/domain';
import { selectExpired, selectPlant, selectUser } from '@/store/session/selectors';
import { useAppSelector } from './useStore';

export const useUser = (): User => useAppSelector(selectUser);

export const useIsAdmin = (): boolean => useUser().role === 'admin';

export const useToken = (): string | undefined => useAppSelector(({ session }) => session.token);

export const usePlant = (): Plant => useAppSelector(selectPlant);

/** The plant's access has ended, so it is read-only. */
export const useExpired = (): boolean => useAppSelector(selectExpired);

/** Sign-in is showing because the server ended the session. */
export const useSessionExpired = (): boolean =>
  useAppSelector(({ session }) => session.ended?.how === 'expired');

export const useActiveAreas = (): Area[] => activeOnly(usePlant().areas);

export const useAreaName = (areaId: string | undefined): string =>
  usePlant().areas.find(({ id }) => id === areaId)?.name ?? '';
