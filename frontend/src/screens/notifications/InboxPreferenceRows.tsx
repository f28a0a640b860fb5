import { useMutation, useQuery } from '@tanstack/react-query';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import {
  notificationPreferencesQueryOptions,
  saveNotificationPreferences,
} from '@/api/notifications';
import type { Schemas } from '@/api/types';
import type { IconComponent } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/lib/toast';
import { useCurrentUser, type User } from '@/store/authStore';

interface Category {
  key: keyof Schemas['NotificationPreferences'];
  title: string;
  icon: IconComponent;
  /** The roles that can receive the category's events. */
  roles: User['role'][];
}

const CATEGORIES: Category[] = [
  { key: 'friends', title: 'Friend requests', icon: Users, roles: ['student'] },
  { key: 'mentors', title: 'New mentors', icon: GraduationCap, roles: ['student'] },
  { key: 'mentors', title: 'New students', icon: GraduationCap, roles: ['mentor'] },
  {
    key: 'doubts',
    title: 'Replies to doubts',
    icon: MessagesSquare,
    roles: ['student', 'mentor', 'editor'],
  },
  { key: 'regrades', title: 'Score changes', icon: RefreshCw, roles: ['student', 'editor'] },
];

export function InboxPreferenceRows(): ReactElement {
  const { role } = useCurrentUser();
  const categories = CATEGORIES.filter(({ roles }) => roles.includes(role));
  const query = useQuery(notificationPreferencesQueryOptions);
  const update = useMutation({
    mutationFn: saveNotificationPreferences,
    // Mutations of one scope run in order, so the last change is the one that is kept.
    scope: { id: 'notificationPreferences' },
    onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, 'error'),
  });

  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList rowCount={categories.length} rowHeight={56} />}
    >
      {(savedPreferences) => {
        const preferences = update.isPending ? update.variables : savedPreferences;
        return (
          <RowGroup title="In your inbox">
            {categories.map(({ key, title, icon }) => (
              <SwitchRow
                key={key}
                icon={icon}
                title={title}
                value={preferences[key]}
                onChange={(isEnabled) => update.mutate({ ...preferences, [key]: isEnabled })}
              />
            ))}
          </RowGroup>
        );
      }}
    </QueryView>
  );
}
