import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImportPreviewQueryOptions } from '@/api/questionImports';
import type { Schemas } from '@/api/types';
import { QuestionWithKey } from '@/components/questions/QuestionWithKey';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { questionTypeLabels } from '@/lib/labels';
import { spacing } from '@/theme';

export function PreviewSamples({ importId }: { importId: string }): ReactElement {
  const previewQuery = useQuery(getImportPreviewQueryOptions(importId));
  return (
    <QueryView
      query={previewQuery}
      skeleton={<SkeletonList rowCount={2} rowHeight={260} />}
      isEmpty={({ samples }) => samples.length === 0}
      empty={
        <EmptyState
          illustration="search"
          title="No sample to show"
          message="Samples come from the new questions in the file."
        />
      }
    >
      {({ samples, glyphs }) => (
        <>
          <Banner
            title="This is what students will see"
            message="Check that the marked answers are the ones you meant."
          />
          {samples.map((sample) => (
            <SampleQuestion key={sample.rowNumber} sample={sample} glyphs={glyphs} />
          ))}
        </>
      )}
    </QueryView>
  );
}

type SampleProps = { sample: Schemas['SampleQuestion']; glyphs: Schemas['GlyphTable'] };

function SampleQuestion({ sample, glyphs }: SampleProps): ReactElement {
  return (
    <View style={styles.sample}>
      <View style={styles.heading}>
        <Text role="heading" variant="header">
          Row {formatNumber(sample.rowNumber)}
        </Text>
        <Badge label={questionTypeLabels[sample.type]} tone="accent" />
      </View>
      <QuestionWithKey question={sample} glyphs={glyphs} isKeyShown />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { gap: spacing.sm, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
