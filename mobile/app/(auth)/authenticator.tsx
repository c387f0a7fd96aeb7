export { AuthenticatorScreen as default } from '@/components/auth/AuthenticatorScreen';
