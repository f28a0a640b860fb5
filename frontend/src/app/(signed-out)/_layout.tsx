export { GroupLayout as default } from '@/components/navigation/GroupLayout';

export const unstable_settings = { anchor: 'sign-in' };
