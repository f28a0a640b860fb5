export { EditNameScreen as default } from '@/screens/profile/EditNameScreen';
