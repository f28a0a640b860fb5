export { NeedsAttentionScreen as default } from '@/screens/question-quality/NeedsAttentionScreen';
