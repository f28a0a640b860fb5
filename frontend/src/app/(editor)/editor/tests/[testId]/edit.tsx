export { TestBuilderScreen as default } from '@/screens/test-builder/TestBuilderScreen';
