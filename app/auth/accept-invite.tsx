export { AcceptInviteScreen as default } from '@/components/auth/AcceptInviteScreen';
