export { SectionScreen as default } from '@/screens/test-builder/SectionScreen';
