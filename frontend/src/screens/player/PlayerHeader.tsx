import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/theme';

import { CountdownTimer } from './CountdownTimer';
import type { Player } from './playerActions';
import { SyncStatus } from './SyncStatus';

type Props = {
  player: Player;
  isPaperShown: boolean;
  onBack: () => void;
  onOpenPalette: () => void;
};

const NARROW_WIDTH = 360;

export function PlayerHeader({ player, isPaperShown, onBack, onOpenPalette }: Props): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      <IconButton
        icon={isPaperShown ? ChevronLeft : X}
        label={isPaperShown ? 'Back to question' : 'Leave test'}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {player.layout.paper.title}
        </Text>
        <SyncStatus attemptId={player.attemptId} />
      </View>
      <CountdownTimer player={player} />
      <IconButton
        icon={LayoutGrid}
        label="Question palette"
        variant="tint"
        onPress={onOpenPalette}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  narrowHeader: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  titles: { flex: 1 },
});
