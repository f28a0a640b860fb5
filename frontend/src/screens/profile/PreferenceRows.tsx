import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettingsStore } from '@/store/settingsStore';

import { PickerRow } from './PickerRow';

const APPEARANCE_LABELS = { system: 'Same as phone', light: 'Light', dark: 'Dark' };

export function PreferenceRows(): ReactElement {
  const { appearance, setAppearance, isHapticsEnabled, setHapticsEnabled } = useSettingsStore();
  return (
    <RowGroup title="Preferences">
      <ListRow
        icon={Bell}
        title="Notification settings"
        onPress={() => router.push('/notification-settings')}
      />
      <PickerRow
        icon={SunMoon}
        title="Appearance"
        labels={APPEARANCE_LABELS}
        value={appearance}
        onChange={setAppearance}
      />
      <SwitchRow
        icon={Vibrate}
        title="Vibrate on tap"
        value={isHapticsEnabled}
        onChange={setHapticsEnabled}
      />
    </RowGroup>
  );
}
