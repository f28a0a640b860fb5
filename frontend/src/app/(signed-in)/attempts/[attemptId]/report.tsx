export { AttemptReportScreen as default } from '@/screens/reports/strategy/AttemptReportScreen';
