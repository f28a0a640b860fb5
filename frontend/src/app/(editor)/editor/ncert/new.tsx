export { NewSolutionScreen as default } from '@/screens/ncert-editor/NewSolutionScreen';
