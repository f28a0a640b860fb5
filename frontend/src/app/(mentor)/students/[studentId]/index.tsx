export { StudentReportsScreen as default } from '@/screens/mentors/StudentReportsScreen';
