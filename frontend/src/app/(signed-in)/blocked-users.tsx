export { BlockedUsersScreen as default } from '@/screens/doubts/BlockedUsersScreen';
