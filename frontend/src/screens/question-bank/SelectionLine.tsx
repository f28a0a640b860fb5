import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { formatQuestionCount } from '@/components/questions/questionWording';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { formatNumber } from '@/lib/format';
import { layout, spacing } from '@/theme';

import type { QuestionSelection } from './useQuestionSelection';

type Props = { matchCount: Schemas['QuestionCount'] | undefined; selection: QuestionSelection };

function getSummary({ matchCount, selection: { isActive, selectedIds } }: Props): string {
  const matches = matchCount ? formatQuestionCount(matchCount) : '';
  if (!isActive) return matches;
  if (selectedIds === 'allMatches') return `${matches || 'All'} selected`;
  return `${formatNumber(selectedIds.length)} selected`;
}

/** The number of matches or of selected rows, with the commands that change the selection. */
export function SelectionLine(props: Props): ReactElement {
  const { isActive, selectedIds, setSelectedIds, endSelection } = props.selection;
  return (
    <View style={styles.line}>
      <Text aria-live="polite" variant="meta" color="textSecondary" style={styles.summary}>
        {getSummary(props)}
      </Text>
      {isActive && selectedIds !== 'allMatches' && (
        <TextLink label="Select all" onPress={() => setSelectedIds('allMatches')} />
      )}
      {isActive ? (
        <TextLink label="Cancel" onPress={endSelection} />
      ) : (
        <TextLink label="Select" onPress={() => setSelectedIds([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.gutter,
  },
  summary: { flex: 1 },
});
