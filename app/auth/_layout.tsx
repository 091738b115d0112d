export { AuthLayout as default } from '@/components/session/AuthLayout';
