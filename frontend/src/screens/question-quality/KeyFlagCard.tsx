import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { confirmKey } from '@/api/questionQuality';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme';

import { describeKeyFlag } from './qualityWording';

type Props = { questionId: string; flag: Schemas['KeyFlag'] };

export function KeyFlagCard({ questionId, flag }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useMutation({
    mutationFn: () => confirmKey(questionId),
    onSuccess: () => {
      setIsConfirming(false);
      showToast('Answer confirmed', 'success');
    },
  });

  function closeDrawer(): void {
    setIsConfirming(false);
    confirmation.reset();
  }

  return (
    <Card tone="error" style={styles.card}>
      <Icon icon={KeyRound} size={22} tone="error" />
      <View style={styles.text}>
        <Text role="heading" variant="row">
          The answer may be wrong
        </Text>
        <Text variant="meta" color="textSecondary">
          {describeKeyFlag(flag)}
        </Text>
        <TextLink label="Keep the current answer" onPress={() => setIsConfirming(true)} />
      </View>
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={closeDrawer}
        title="Keep the current answer?"
        message="Scores stay as they are. This question is not flagged again unless its answer changes, but students can still report it."
        confirmLabel="Yes, it is right"
        isLoading={confirmation.isPending}
        onConfirm={() => confirmation.mutate()}
      >
        {confirmation.isError && (
          <Banner tone="error" title={getErrorMessage(confirmation.error)} />
        )}
      </ConfirmDrawer>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
