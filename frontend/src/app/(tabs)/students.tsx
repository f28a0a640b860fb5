export { StudentsScreen as default } from '@/screens/mentors/StudentsScreen';
