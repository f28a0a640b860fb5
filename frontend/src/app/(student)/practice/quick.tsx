export { QuickPracticeScreen as default } from '@/screens/practice/QuickPracticeScreen';
