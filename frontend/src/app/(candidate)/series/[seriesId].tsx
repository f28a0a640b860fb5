export { SeriesDetailScreen as default } from '@/screens/series/SeriesDetailScreen';
