export { ThreadScreen as default } from '@/screens/doubts/ThreadScreen';
