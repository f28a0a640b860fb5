import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Rocket from 'lucide-react-native/icons/rocket';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { IconComponent } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

import { type Exam, examLabels } from './labels';

interface ExamChoice {
  value: Exam;
  label: string;
  description: string;
  icon: IconComponent;
  tone: Tone;
}

export const EXAM_CHOICES: ExamChoice[] = [
  {
    value: 'jeeMain',
    label: examLabels.jeeMain,
    description: 'Engineering at NITs and IIITs',
    icon: Atom,
    tone: 'physics',
  },
  {
    value: 'jeeAdvanced',
    label: examLabels.jeeAdvanced,
    description: 'Engineering at the IITs',
    icon: Rocket,
    tone: 'mathematics',
  },
  {
    value: 'neet',
    label: examLabels.neet,
    description: 'Medical and dental colleges',
    icon: Stethoscope,
    tone: 'biology',
  },
  {
    value: 'mhtCet',
    label: examLabels.mhtCet,
    description: 'Colleges in Maharashtra',
    icon: Landmark,
    tone: 'chemistry',
  },
  {
    value: 'boards',
    label: examLabels.boards,
    description: 'Class XI and XII exams',
    icon: BookOpen,
    tone: 'warning',
  },
];
