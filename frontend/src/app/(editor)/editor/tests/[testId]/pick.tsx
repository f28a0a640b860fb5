export { QuestionPickerScreen as default } from '@/screens/test-builder/QuestionPickerScreen';
