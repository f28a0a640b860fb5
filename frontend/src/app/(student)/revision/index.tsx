export { NotebookScreen as default } from '@/screens/revision/NotebookScreen';
