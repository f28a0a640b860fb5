export { MentorsScreen as default } from '@/screens/mentors/MentorsScreen';
