export { CardScreen as default } from '@/screens/revision/CardScreen';
