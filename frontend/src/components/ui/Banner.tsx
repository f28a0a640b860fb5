import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/theme';

import type { Action } from './action';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

type Props = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
  /** Makes the whole banner pressable. Use either this or `action`. */
  onPress?: () => void;
};

/** An inline notice. With the `error` tone it is announced as an alert. */
export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
  onPress,
}: Props): ReactElement {
  const isError = tone === 'error';
  return (
    <Card tone={tone} onPress={onPress} style={styles.banner}>
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} size={22} tone={tone} />
      <View accessible role={isError ? 'alert' : undefined} aria-live="polite" style={styles.text}>
        <Text variant="row">{title}</Text>
        {message ? (
          <Text variant="meta" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <TextLink {...action} />}
      {onPress && <Icon icon={ChevronRight} size={20} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
});
