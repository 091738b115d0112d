export { NewTeamScreen as default } from '@/components/people/TeamScreens';
