import { useAppSelector } from './useStore';

/** Whether our server answers, whatever the system says of the internet. */
export const useOnline = (): boolean => useAppSelector(({ device }) => device.online);
