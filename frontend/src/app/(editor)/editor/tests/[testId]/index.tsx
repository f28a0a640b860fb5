export { TestOverviewScreen as default } from '@/screens/test-builder/TestOverviewScreen';
