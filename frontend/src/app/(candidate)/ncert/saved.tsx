export { SavedSolutionsScreen as default } from '@/screens/ncert/SavedSolutionsScreen';
