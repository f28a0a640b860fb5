export { DoubtsScreen as default } from '@/screens/doubts/DoubtsScreen';
