export { QuestionsTabScreen as default } from '@/screens/question-bank/QuestionsTabScreen';
