export { NcertScreen as default } from '@/screens/ncert/NcertScreen';
