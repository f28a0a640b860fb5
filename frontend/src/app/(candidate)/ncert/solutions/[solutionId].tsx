export { NcertSolutionScreen as default } from '@/screens/ncert/NcertSolutionScreen';
