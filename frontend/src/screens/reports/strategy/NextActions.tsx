import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { openSolutions } from '@/lib/attemptNavigation';
import { formatCount, formatDate } from '@/lib/format';
import { openQuickPractice } from '@/lib/practiceNavigation';
import { useAuthStore } from '@/store/authStore';
import { spacing } from '@/theme';

import { actionWording, describeAction, formatStake } from './actionWording';

type Action = Schemas['StrategyAction'];
type Props = { actions: Action[]; subtitle?: string };

/** A mentor's actions name no attempt, so their rows open nothing. */
export function NextActions({ actions, subtitle }: Props): ReactElement {
  const [drawerAction, setDrawerAction] = useState<Action>();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const isStudent = useAuthStore((state) => state.session?.user.role === 'student');
  const relatedQuestionIds = actions
    .flatMap(({ attempts }) => attempts)
    .flatMap(({ questionIds }) => questionIds);

  function openAction(action: Action): void {
    const [firstAttempt, secondAttempt] = action.attempts;
    if (secondAttempt) {
      setDrawerAction(action);
      setIsDrawerOpen(true);
    } else if (firstAttempt) {
      openSolutions(firstAttempt.attemptId, firstAttempt);
    }
  }

  return (
    <View>
      <SectionHeader title="Do this next" />
      {subtitle ? (
        <Text variant="meta" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
      {actions.map((action) => (
        <ActionRow
          key={action.kind}
          action={action}
          onPress={action.attempts.length > 0 ? () => openAction(action) : undefined}
        />
      ))}
      {isStudent && relatedQuestionIds.length > 0 && (
        <Button
          label="Practise these topics"
          icon={Play}
          variant="secondary"
          size="small"
          style={styles.practiceButton}
          onPress={() => openQuickPractice({ relatedQuestionIds })}
        />
      )}
      {actions.length === 0 && (
        <ListRow
          icon={CircleCheck}
          tone="success"
          title="No costly habits"
          subtitle="No answer was wrong, slow or unsaved, and no question went unseen."
        />
      )}
      {drawerAction && (
        <TestPicker
          action={drawerAction}
          isOpen={isDrawerOpen}
          onClose={() => setIsDrawerOpen(false)}
        />
      )}
    </View>
  );
}

function ActionRow({ action, onPress }: { action: Action; onPress?: () => void }): ReactElement {
  const { title, icon, tone, describe } = actionWording[action.kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={describe(action.questionCount)}
      accessibilityLabel={describeAction(action)}
      trailing={
        <Text variant="row" isTabular>
          {formatStake(action)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

type TestPickerProps = { action: Action; isOpen: boolean; onClose: () => void };

function TestPicker({ action, isOpen, onClose }: TestPickerProps): ReactElement {
  return (
    <Drawer isOpen={isOpen} onClose={onClose} title={actionWording[action.kind].title}>
      <Text color="textSecondary">Choose a test to see these questions.</Text>
      <View>
        {action.attempts.map(({ attemptId, testTitle, submittedAt, questionIds }) => (
          <ListRow
            key={attemptId}
            title={testTitle}
            subtitle={`${formatDate(submittedAt)} · ${formatCount(questionIds.length, 'question')}`}
            onPress={() => {
              onClose();
              openSolutions(attemptId, { questionIds });
            }}
          />
        ))}
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  practiceButton: { marginTop: spacing.sm },
});
