export { QuestionQualityScreen as default } from '@/screens/question-quality/QuestionQualityScreen';
