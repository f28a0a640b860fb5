import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const iconDisc = icon && !isLargeText && (
    <IconDisc icon={icon} tone={isDestructive ? 'error' : tone} size={40} />
  );
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {icon ? iconDisc : leading}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        <Text variant="row" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? (
          <Text variant="meta" color="textMuted">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text variant="meta" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={20} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={rowStyle}>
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
  // A trailing element too wide for the rest of the line moves below the text.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  wideText: { flexBasis: '62%' },
  value: { maxWidth: '40%' },
});
