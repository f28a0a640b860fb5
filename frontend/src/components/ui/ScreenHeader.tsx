import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/navigateBack';
import { layout, LIMITED_FONT_SCALE, spacing } from '@/theme';

import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  onBack?: () => void;
  backIcon?: IconComponent;
  backLabel?: string;
  trailing?: ReactNode;
};

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  onBack = navigateBack,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  trailing,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
      <Text
        role="heading"
        variant="header"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: layout.touchTarget,
  },
});
