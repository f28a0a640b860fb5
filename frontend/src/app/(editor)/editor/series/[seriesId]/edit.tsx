export { SeriesBuilderScreen as default } from '@/screens/series-builder/SeriesBuilderScreen';
