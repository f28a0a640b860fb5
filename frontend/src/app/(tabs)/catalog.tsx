export { EditorCatalogScreen as default } from '@/screens/series-builder/EditorCatalogScreen';
