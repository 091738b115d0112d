export { EraseScreen as default } from '@/components/people/LeavingScreens';
