export { ImportsScreen as default } from '@/screens/question-import/ImportsScreen';
