export { EditTeamScreen as default } from '@/components/people/TeamScreens';
