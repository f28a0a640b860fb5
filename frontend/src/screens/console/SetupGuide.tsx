import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TopicFormDrawer } from '@/screens/topics/TopicFormDrawer';
import { radii, spacing, useTheme } from '@/theme';

import { listSetupSteps, type SetupStep } from './setupSteps';

/** Leads the editor to the first test that students can see. */
export function SetupGuide({ overview }: { overview: Schemas['EditorOverview'] }): ReactElement {
  const [isTopicFormOpen, setIsTopicFormOpen] = useState(false);
  const steps = listSetupSteps(overview);
  const currentStep = steps.find((step) => !step.isDone);
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <HeroCard hasMotif>
        <Text variant="label" color="gold">
          Getting started
        </Text>
        <Text role="heading" variant="heroTitle" color="onHero">
          Publish your first test
        </Text>
        <Text variant="meta" color="onHeroMuted">
          {doneCount} of {steps.length} steps done
        </Text>
        <ProgressBar progress={doneCount / steps.length} label="Steps done" isOnHero />
      </HeroCard>
      <RowGroup>
        {steps.map((step, index) => (
          <StepRow
            key={step.title}
            step={step}
            stepNumber={index + 1}
            isCurrent={step === currentStep}
            onPress={() => (step.href ? router.navigate(step.href) : setIsTopicFormOpen(true))}
          />
        ))}
      </RowGroup>
      <TopicFormDrawer
        isOpen={isTopicFormOpen}
        onClose={() => setIsTopicFormOpen(false)}
        onSaved={() => setIsTopicFormOpen(false)}
      />
    </>
  );
}

type RowProps = { step: SetupStep; stepNumber: number; isCurrent: boolean; onPress: () => void };

function StepRow({ step, stepNumber, isCurrent, onPress }: RowProps): ReactElement {
  const { colors } = useTheme();
  const pendingColor = isCurrent ? colors.accent : colors.surface;
  return (
    <View style={styles.row}>
      <View
        style={[styles.marker, { backgroundColor: step.isDone ? colors.success : pendingColor }]}
      >
        {step.isDone ? (
          <Icon icon={Check} size={16} color="background" />
        ) : (
          <Text
            variant="label"
            color={isCurrent ? 'onAccent' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {stepNumber}
          </Text>
        )}
      </View>
      <View style={styles.content}>
        <Text
          aria-label={step.isDone ? `${step.title}: done` : undefined}
          variant="row"
          color={isCurrent ? 'text' : 'textMuted'}
        >
          {step.title}
        </Text>
        {isCurrent && (
          <>
            <Text variant="meta" color="textSecondary">
              {step.description}
            </Text>
            <Button size="small" label={step.actionLabel} onPress={onPress} style={styles.button} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
