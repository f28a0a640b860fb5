export { RegradeProgressScreen as default } from '@/screens/regrade/RegradeProgressScreen';
