export { RegradeScreen as default } from '@/screens/regrade/RegradeScreen';
