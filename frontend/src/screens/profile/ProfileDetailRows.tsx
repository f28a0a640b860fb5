import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { updateProfile } from '@/api/me';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { classLevelLabels, examLabels } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { useCurrentUser } from '@/store/authStore';

import { PickerRow } from './PickerRow';

const profileMutationOptions = {
  mutationFn: updateProfile,
  // Mutations of one scope run in order, so an older response cannot replace a newer profile.
  scope: { id: 'profile' },
  onError: (error: unknown) => showToast(`Not saved. ${getErrorMessage(error)}`, 'error'),
};

export function ProfileDetailRows(): ReactElement {
  const user = useCurrentUser();
  const examUpdate = useMutation(profileMutationOptions);
  const classUpdate = useMutation(profileMutationOptions);

  return (
    <RowGroup title="About you">
      <ListRow
        icon={UserRound}
        title="Name"
        subtitle={user.displayName}
        onPress={() => router.push('/edit-name')}
      />
      <PickerRow
        icon={Target}
        title="Target exam"
        labels={examLabels}
        value={user.targetExam}
        isSaving={examUpdate.isPending}
        onChange={(targetExam) => examUpdate.mutate({ targetExam })}
      />
      <PickerRow
        icon={GraduationCap}
        title="Class"
        labels={classLevelLabels}
        value={user.classLevel}
        isSaving={classUpdate.isPending}
        onChange={(classLevel) => classUpdate.mutate({ classLevel })}
      />
    </RowGroup>
  );
}
