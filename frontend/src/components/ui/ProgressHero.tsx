import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import type { Action } from './action';
import { Button } from './Button';
import { HeroCard } from './HeroCard';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type Props = {
  overline: string;
  title: string;
  /** The text above the bar. */
  status: ReactNode;
  /** 0 to 1. */
  progress: number;
  progressLabel: string;
  action?: Action & { accessibilityLabel?: string };
};

/** A screen's main task: its progress and the button that continues it. */
export function ProgressHero(props: Props): ReactElement {
  const { overline, title, status, progress, progressLabel, action } = props;
  return (
    <HeroCard hasMotif style={styles.card}>
      <Text variant="label" color="gold">
        {overline}
      </Text>
      <Text role="heading" variant="heroTitle" color="onHero" numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.footer}>
        <View style={styles.progress}>
          <Text variant="meta" color="onHero" isTabular>
            {status}
          </Text>
          <ProgressBar progress={progress} label={progressLabel} isOnHero />
        </View>
        {action && <Button {...action} variant="onHero" size="small" />}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  progress: { flexGrow: 1, flexBasis: '50%', gap: spacing.sm },
});
