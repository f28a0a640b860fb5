export { EditSolutionScreen as default } from '@/screens/ncert-editor/EditSolutionScreen';
