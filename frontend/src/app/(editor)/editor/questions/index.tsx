export { FilteredQuestionsScreen as default } from '@/screens/question-bank/FilteredQuestionsScreen';
