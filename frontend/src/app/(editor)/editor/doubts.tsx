export { QueueScreen as default } from '@/screens/doubts/QueueScreen';
