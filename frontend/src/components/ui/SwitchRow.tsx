import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { useTheme } from '@/theme';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads `activeThumbColor` for the on state.
  const thumbColors = { thumbColor: colors.onAccent, activeThumbColor: colors.onAccent };

  function changeValue(nextValue: boolean): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={changeValue}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          {...thumbColors}
        />
      }
    />
  );
}
