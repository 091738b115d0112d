import { usePathname } from 'expo-router';

export const useIsWalking = (): boolean => usePathname().startsWith('/walk/');
