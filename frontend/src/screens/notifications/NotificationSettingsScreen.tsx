import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/store/authStore';

import { InboxPreferenceRows } from './InboxPreferenceRows';
import { ReminderRows } from './ReminderRows';

export function NotificationSettingsScreen(): ReactElement {
  const { role } = useCurrentUser();
  return (
    <Screen header={<ScreenHeader title="Notification settings" />}>
      {role !== 'mentor' && <ReminderRows />}
      <InboxPreferenceRows />
    </Screen>
  );
}
