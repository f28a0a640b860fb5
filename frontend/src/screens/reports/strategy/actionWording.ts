import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Save from 'lucide-react-native/icons/save';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';

import type { Schemas } from '@/api/types';
import type { IconComponent } from '@/components/ui/Icon';
import { formatCount, formatDuration, formatNumber, formatSignedNumber } from '@/lib/format';
import type { Tone } from '@/theme';

type Action = Schemas['StrategyAction'];

type ActionWording = {
  title: string;
  icon: IconComponent;
  tone: Tone;
  describe: (questionCount: number) => string;
};

export const actionWording: Record<Action['kind'], ActionWording> = {
  trustFirstAnswer: {
    title: 'Trust your first answer',
    icon: Undo2,
    tone: 'info',
    describe: (count) => `${formatNumber(count)} changed from right to wrong`,
  },
  saveAnswers: {
    title: 'Always press Save & Next',
    icon: Save,
    tone: 'accent',
    describe: (count) => `The real exam would drop ${formatCount(count, 'right answer')}`,
  },
  slowDown: {
    title: 'Slow down before you answer',
    icon: Zap,
    tone: 'warning',
    describe: (count) => `${formatCount(count, 'rushed answer was', 'rushed answers were')} wrong`,
  },
  reworkMistakes: {
    title: 'Rework your mistakes',
    icon: BookOpen,
    tone: 'error',
    describe: (count) => `${formatCount(count, 'answer was', 'answers were')} wrong after effort`,
  },
  leaveSooner: {
    title: 'Leave a stuck question sooner',
    icon: Hourglass,
    tone: 'accent',
    describe: (count) => `${formatCount(count, 'question')} took time and earned nothing`,
  },
  buildSpeed: {
    title: 'Find a faster method',
    icon: Gauge,
    tone: 'info',
    describe: (count) => `${formatCount(count, 'right answer')} took too long`,
  },
  seeEveryQuestion: {
    title: 'Look at every question',
    icon: Eye,
    tone: 'neutral',
    describe: (count) => `${formatCount(count, 'question was', 'questions were')} never opened`,
  },
};

/** `+25` or `24 min`. */
export function formatStake({ unit, stake }: Action): string {
  return unit === 'marks' ? formatSignedNumber(stake) : formatDuration(stake);
}

export function describeAction(action: Action): string {
  const { title, describe } = actionWording[action.kind];
  const stake =
    action.unit === 'marks' ? formatCount(action.stake, 'mark') : formatDuration(action.stake);
  return `${title}. ${describe(action.questionCount)}. ${stake} at stake`;
}
