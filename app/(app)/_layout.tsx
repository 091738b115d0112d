export { SignedInLayout as default } from '@/components/session/SignedInLayout';
