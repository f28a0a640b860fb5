import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { classLevelLabels, examLabels, roleLabels } from '@/lib/labels';

import type { OnboardingDraft } from './onboardingDraftStore';
import type { Step } from './onboardingSteps';

const NOT_CHOSEN = 'Not chosen';

interface OnboardingReviewProps {
  draft: OnboardingDraft;
  onEdit: (step: Step) => void;
}

export function OnboardingReview({ draft, onEdit }: OnboardingReviewProps): ReactElement {
  const { role, targetExam, classLevel } = draft;
  return (
    <RowGroup>
      <ListRow
        icon={UserRound}
        title="Role"
        value={role ? roleLabels[role] : NOT_CHOSEN}
        onPress={() => onEdit('role')}
      />
      <ListRow
        icon={Target}
        title="Target exam"
        value={targetExam ? examLabels[targetExam] : NOT_CHOSEN}
        onPress={() => onEdit('targetExam')}
      />
      <ListRow
        icon={GraduationCap}
        title="Class"
        value={classLevel ? classLevelLabels[classLevel] : NOT_CHOSEN}
        onPress={() => onEdit('classLevel')}
      />
    </RowGroup>
  );
}
