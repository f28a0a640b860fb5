export { NcertImportScreen as default } from '@/screens/ncert-editor/NcertImportScreen';
