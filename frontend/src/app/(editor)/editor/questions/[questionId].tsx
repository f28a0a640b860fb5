export { QuestionEditorScreen as default } from '@/screens/question-editor/QuestionEditorScreen';
