export { SeriesCatalogScreen as default } from '@/screens/series/SeriesCatalogScreen';
