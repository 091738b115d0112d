export { DeactivateScreen as default } from '@/components/people/LeavingScreens';
