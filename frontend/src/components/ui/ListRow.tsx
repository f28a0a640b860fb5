import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { IconDisc } from './IconDisc';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Drawn on a disc in `tone`. */
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  accessibilityLabel,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={isDestructive ? 'error' : tone} size={40} /> : leading}
      <View style={styles.text}>
        <Text variant="row" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="meta" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={20} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '40%' },
});
