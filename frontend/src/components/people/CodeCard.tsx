import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/lib/haptics';
import { spacing } from '@/theme';

type Props = { label: string; code: string; hint: string; shareMessage: string };

type Outcome = 'copied' | 'copyFailed' | 'shareFailed';

const OUTCOME_WORDING: Record<Outcome, string> = {
  copied: 'Copied',
  copyFailed: 'Couldn’t copy. Try again.',
  shareFailed: 'Couldn’t share. Copy it instead.',
};

export function CodeCard({ label, code, hint, shareMessage }: Props): ReactElement {
  const [outcome, setOutcome] = useState<Outcome>();

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    playHaptic(isCopied ? 'success' : 'error');
    setOutcome(isCopied ? 'copied' : 'copyFailed');
  }

  async function shareCode(): Promise<void> {
    setOutcome(undefined);
    await Share.share({ message: shareMessage }).catch(() => setOutcome('shareFailed'));
  }

  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.code}>
          <Text variant="label" color="accentText">
            {label}
          </Text>
          <Text
            variant="stat"
            aria-label={`${label}: ${Array.from(code).join(' ')}`}
            style={styles.characters}
          >
            {code}
          </Text>
        </View>
        <View style={styles.actions}>
          <IconButton
            variant="plain"
            icon={outcome === 'copied' ? Check : Copy}
            label="Copy code"
            onPress={copyCode}
          />
          <IconButton variant="primary" icon={Share2} label="Share code" onPress={shareCode} />
        </View>
      </View>
      <Text variant="meta" color="textSecondary">
        {hint}
      </Text>
      {outcome && (
        <Text role="alert" variant="label" tone={outcome === 'copied' ? 'accent' : 'error'}>
          {OUTCOME_WORDING[outcome]}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  code: { flexGrow: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.xs },
  characters: { letterSpacing: 3 },
});
