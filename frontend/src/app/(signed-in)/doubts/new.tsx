export { NewDoubtScreen as default } from '@/screens/doubts/NewDoubtScreen';
