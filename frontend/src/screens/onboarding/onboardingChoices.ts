import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import UsersRound from 'lucide-react-native/icons/users-round';

import { classLevelLabels, roleLabels } from '@/lib/labels';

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
