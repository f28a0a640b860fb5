export { InstructionsScreen as default } from '@/screens/instructions/InstructionsScreen';
