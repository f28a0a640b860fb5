export { SeriesOverviewScreen as default } from '@/screens/series-builder/SeriesOverviewScreen';
