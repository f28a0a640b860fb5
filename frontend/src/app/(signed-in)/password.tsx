export { PasswordScreen as default } from '@/screens/profile/PasswordScreen';
