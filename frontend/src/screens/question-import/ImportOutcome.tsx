import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuestionImport } from '@/api/questionImports';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';
import { spacing } from '@/theme';

import { formatProgress, getAddedCount, getProgress } from './importProgress';

type Props = { questionImport: QuestionImport };

export function ImportOutcome({ questionImport }: Props): ReactElement {
  const { fileName, status, rowCount, publishedCount, draftCount, duplicateCount, rejectedCount } =
    questionImport;
  const progress = formatProgress(questionImport);
  return (
    <>
      <HeroCard style={styles.hero}>
        <ProgressRing
          progress={getProgress(questionImport)}
          label={`${progress} done`}
          size={92}
          isOnHero
        >
          {status === 'completed' ? (
            <Icon icon={Check} size={40} color="gold" />
          ) : (
            <Text variant="section" color="onHero" isTabular maxFontSizeMultiplier={1.3}>
              {progress}
            </Text>
          )}
        </ProgressRing>
        <View style={styles.heroText}>
          <Text role="heading" variant="heroTitle" color="onHero">
            {formatCount(getAddedCount(questionImport), 'question')} added
          </Text>
          <Text variant="meta" color="onHeroMuted">
            {formatCount(rowCount, 'row')} in {fileName}
          </Text>
        </View>
      </HeroCard>
      <Card>
        <StatGrid columnCount={2}>
          <StatTile
            label="Published"
            value={formatNumber(publishedCount)}
            tone={publishedCount > 0 ? 'success' : undefined}
          />
          <StatTile label="Drafts" value={formatNumber(draftCount)} />
          <StatTile label="Duplicates" value={formatNumber(duplicateCount)} />
          <StatTile
            label="To fix"
            value={formatNumber(rejectedCount)}
            tone={rejectedCount > 0 ? 'error' : undefined}
          />
        </StatGrid>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  heroText: { flex: 1, gap: spacing.xs },
});
