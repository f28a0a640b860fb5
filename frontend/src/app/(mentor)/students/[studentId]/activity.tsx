export { StudentActivityScreen as default } from '@/screens/mentors/StudentActivityScreen';
