import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import UsersRound from 'lucide-react-native/icons/users-round';

import { classLevelLabels, examLabels, roleLabels } from '@/lib/labels';

import type { Choice } from './ChoiceList';
import type { OnboardingDraft } from './onboardingDraftStore';

type ChoicesOf<Field extends keyof OnboardingDraft> = Choice<NonNullable<OnboardingDraft[Field]>>[];

export const ROLE_CHOICES: ChoicesOf<'role'> = [
  {
    value: 'student',
    label: roleLabels.student,
    description: 'I am preparing for an exam',
    icon: GraduationCap,
    tone: 'accent',
  },
  {
    value: 'mentor',
    label: roleLabels.mentor,
    description: 'I am a teacher or parent following a student',
    icon: UsersRound,
    tone: 'success',
  },
];

export const EXAM_CHOICES: ChoicesOf<'targetExam'> = [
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

export const CLASS_CHOICES: ChoicesOf<'classLevel'> = [
  {
    value: 'XI',
    label: classLevelLabels.XI,
    description: 'Building the basics',
    icon: Sprout,
    tone: 'success',
  },
  {
    value: 'XII',
    label: classLevelLabels.XII,
    description: 'Boards and entrances this year',
    icon: Target,
    tone: 'physics',
  },
  {
    value: 'dropper',
    label: classLevelLabels.dropper,
    description: 'Finished school, trying again',
    icon: Repeat,
    tone: 'mathematics',
  },
];
