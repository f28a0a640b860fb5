export { ImportScreen as default } from '@/screens/question-import/ImportScreen';
