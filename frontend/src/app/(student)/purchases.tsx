export { PurchasesScreen as default } from '@/screens/purchases/PurchasesScreen';
