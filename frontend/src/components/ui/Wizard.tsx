import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { layout, radii, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Text } from './Text';

type StepProps = { stepIndex: number; stepCount: number };

type Props = StepProps & {
  title: string;
  description?: string;
  /** Also handles the Android back button. Omit it to hide the back button. */
  onBack?: () => void;
  onNext: () => unknown;
  nextLabel?: string;
  isNextDisabled?: boolean;
  isNextLoading?: boolean;
  isWide?: boolean;
  /** Follows the progress bar. */
  trailing?: ReactNode;
  /** Pinned above the next button. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen for one step of a flow with several steps. */
export function Wizard({
  stepIndex,
  stepCount,
  title,
  description,
  onBack,
  onNext,
  nextLabel = 'Continue',
  isNextDisabled,
  isNextLoading,
  isWide,
  trailing,
  footer,
  children,
}: Props): ReactElement {
  useAndroidBack(onBack);
  return (
    <Screen
      // Each step starts scrolled to the top.
      key={stepIndex}
      isWide={isWide}
      header={
        <View style={styles.header}>
          {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
          <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
          {trailing}
        </View>
      }
      footer={
        <>
          {footer}
          <Button
            label={nextLabel}
            onPress={onNext}
            isDisabled={isNextDisabled}
            isLoading={isNextLoading}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {description ? <Text color="textSecondary">{description}</Text> : null}
      </View>
      {children}
    </Screen>
  );
}

function StepProgress({ stepIndex, stepCount }: StepProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.progress}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.accent : colors.divider },
          ]}
        />
      ))}
      <Text variant="meta" color="textMuted" isTabular style={styles.counter}>
        {stepIndex + 1} of {stepCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: layout.touchTarget + 2 * spacing.sm,
    paddingHorizontal: layout.gutter,
  },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.full },
  counter: { marginLeft: spacing.sm },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
