export { NewQuestionScreen as default } from '@/screens/question-editor/NewQuestionScreen';
