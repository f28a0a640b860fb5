import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatTimeOfDay } from '@/lib/timeOfDay';
import { getServices } from '@/services';
import { useCurrentUser } from '@/store/authStore';
import { TEST_ENDING_LEAD_MIN } from '@/store/reminders/buildReminders';
import {
  selectReminderSettings,
  updateReminderSettings,
  useReminderSettingsStore,
} from '@/store/reminders/reminderSettings';

import { ReminderTimeDrawer } from './ReminderTimeDrawer';
import { useReminderPermission } from './useReminderPermission';

type ReminderSwitch = 'isDailyEnabled' | 'isTestEndingEnabled';

export function ReminderRows(): ReactElement {
  const { id: userId, role } = useCurrentUser();
  const { isDailyEnabled, dailyTime, isTestEndingEnabled } = useReminderSettingsStore((state) =>
    selectReminderSettings(state, userId),
  );
  const { isGranted, wasRefused, requestPermission } = useReminderPermission();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const isBlocked = isGranted === false && (wasRefused || isDailyEnabled || isTestEndingEnabled);

  async function setReminderEnabled(name: ReminderSwitch, isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await requestPermission())) return;
    updateReminderSettings(userId, { [name]: isEnabled });
  }

  return (
    <>
      <RowGroup title="Reminders on this phone">
        {(role === 'student' || isDailyEnabled) && (
          <SwitchRow
            icon={CalendarCheck}
            title="Daily practice"
            subtitle="Once a day, at a time you choose"
            value={isDailyEnabled}
            onChange={(isEnabled) => setReminderEnabled('isDailyEnabled', isEnabled)}
          />
        )}
        {isDailyEnabled && (
          <ListRow
            icon={AlarmClock}
            title="Remind me at"
            subtitle={formatTimeOfDay(dailyTime)}
            onPress={() => setIsChoosingTime(true)}
          />
        )}
        <SwitchRow
          icon={Timer}
          title="Test about to end"
          subtitle={`${TEST_ENDING_LEAD_MIN} minutes before, if you have left the app`}
          value={isTestEndingEnabled}
          onChange={(isEnabled) => setReminderEnabled('isTestEndingEnabled', isEnabled)}
        />
      </RowGroup>
      {isBlocked && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Your phone is blocking reminders"
          message="Tap to open Settings and allow notifications for Kasoti."
          onPress={() => getServices().reminderScheduler.openSettings()}
        />
      )}
      <ReminderTimeDrawer
        isOpen={isChoosingTime}
        onClose={() => setIsChoosingTime(false)}
        value={dailyTime}
        onChange={(time) => updateReminderSettings(userId, { dailyTime: time })}
      />
    </>
  );
}
