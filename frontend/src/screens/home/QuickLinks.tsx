import { router, type Href } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import type { IconComponent } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/theme';

type QuickLink = { label: string; href: Href; icon: IconComponent; tone: Tone };

type Props = Pick<Schemas['Home'], 'lastScore'>;

function listQuickLinks({ lastScore }: Props): QuickLink[] {
  const ranksHref: Href = {
    pathname: '/leaderboard',
    params: lastScore ? { testId: lastScore.testId, exam: lastScore.exam } : {},
  };
  return [
    { label: 'Series', href: '/series', icon: Layers, tone: 'accent' },
    { label: 'Reports', href: '/reports', icon: ChartNoAxesColumn, tone: 'physics' },
    { label: 'Ranks', href: ranksHref, icon: Trophy, tone: 'warning' },
    { label: 'Doubts', href: '/doubts', icon: MessagesSquare, tone: 'chemistry' },
    { label: 'NCERT', href: '/ncert', icon: BookOpen, tone: 'success' },
  ];
}

export function QuickLinks(props: Props): ReactElement {
  return (
    <View style={styles.row}>
      {listQuickLinks(props).map(({ label, href, icon, tone }) => (
        <PressableScale
          key={label}
          role="link"
          style={styles.link}
          onPress={() => router.navigate(href)}
        >
          <IconDisc icon={icon} tone={tone} size={48} />
          <Text variant="label">{label}</Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: spacing.xs },
  link: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
});
