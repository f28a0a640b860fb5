export { GroupLayout as default } from '@/components/navigation/GroupLayout';
