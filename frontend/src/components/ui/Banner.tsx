import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  return (
    <Card
      tone={tone}
      onPress={onPress}
      style={[styles.banner, isLargeText && action && styles.stacked]}
    >
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} size={22} tone={tone} />
      <View
        accessible
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.text, isLargeText && styles.wideText]}
      >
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
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  wideText: { flexBasis: '80%' },
});
