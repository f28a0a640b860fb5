export { ExerciseScreen as default } from '@/screens/ncert/ExerciseScreen';
