export { TestPreviewScreen as default } from '@/screens/test-builder/TestPreviewScreen';
