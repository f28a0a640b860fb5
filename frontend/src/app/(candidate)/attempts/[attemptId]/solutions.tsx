export { SolutionsScreen as default } from '@/screens/solutions/SolutionsScreen';
