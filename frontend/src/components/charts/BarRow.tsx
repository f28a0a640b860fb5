import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { layout, spacing, type Tone } from '@/theme';

import { ShareBar } from './ShareBar';

type Props = {
  title: string;
  valueText: string;
  /** From 0 to 1. */
  share: number;
  tone: Tone;
  /** Quiet text below the bar. */
  detail?: string;
  /** Drawn beside `detail`; describe it in `badgeText` for a screen reader. */
  badge?: ReactNode;
  badgeText?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Moves the value beside the bar, which leaves the whole line to a long title. */
  isValueBesideBar?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
};

/** A labelled bar of a horizontal bar chart. */
export function BarRow(props: Props): ReactElement {
  const { title, valueText, share, tone, detail, badge, badgeText, isExpanded, onPress } = props;
  const label = [`${title}: ${valueText}`, detail, badgeText].filter(Boolean).join(', ');
  const isLargeText = useIsLargeText();
  const lineStyle = isLargeText ? styles.stack : styles.line;
  const textStyle = !isLargeText && styles.grow;
  const isValueBesideBar = props.isValueBesideBar && !isLargeText;
  const value = (
    <Text variant="label" color="textSecondary" isTabular>
      {valueText}
    </Text>
  );
  const content = (
    <>
      {!isLargeText && props.leading}
      <View style={styles.body}>
        <View style={lineStyle}>
          <Text variant="row" style={textStyle}>
            {title}
          </Text>
          {!isValueBesideBar && value}
        </View>
        <View style={styles.line}>
          <View style={styles.grow}>
            <ShareBar share={share} tone={tone} />
          </View>
          {isValueBesideBar && value}
        </View>
        {detail ? (
          <View style={lineStyle}>
            <Text variant="caption" color="textMuted" style={textStyle}>
              {detail}
            </Text>
            {badge}
          </View>
        ) : null}
      </View>
      {props.trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  body: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: 2 },
  grow: { flex: 1 },
});
