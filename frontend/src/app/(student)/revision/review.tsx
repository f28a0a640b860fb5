export { ReviewScreen as default } from '@/screens/revision/ReviewScreen';
