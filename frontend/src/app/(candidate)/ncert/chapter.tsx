export { ChapterScreen as default } from '@/screens/ncert/ChapterScreen';
