import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ShareBar } from '@/components/charts/ShareBar';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration, formatNumber, formatPercent } from '@/lib/format';
import { subjectTones, toSelectOptions } from '@/lib/labels';
import { LIMITED_FONT_SCALE, radii, spacing, useTheme, type Tone } from '@/theme';

type Comparison = NonNullable<Schemas['ResultInsights']['comparison']>;
type Section = Schemas['SectionResult'];
type Benchmark = Schemas['SectionBenchmark'];

const measureLabels = { score: 'Score', accuracy: 'Accuracy', timeSec: 'Time' };
type Measure = keyof typeof measureLabels;

const measureFormatters: Record<Measure, (benchmark: Benchmark) => string> = {
  score: ({ score }) => formatNumber(Math.round(score * 10) / 10),
  accuracy: ({ accuracy }) => formatPercent(accuracy),
  timeSec: ({ timeSec }) => formatDuration(timeSec),
};

type Props = { sections: Section[]; comparison: Comparison };

export function ComparisonCard({ sections, comparison }: Props): ReactElement {
  const [measure, setMeasure] = useState<Measure>('score');
  const { colors } = useTheme();
  return (
    <Card>
      <View>
        <Text role="heading" variant="header">
          How you compare
        </Text>
        <Text variant="meta" color="textMuted">
          First attempts of {formatCount(comparison.studentCount, 'student')}
        </Text>
      </View>
      <SegmentedControl
        options={toSelectOptions(measureLabels)}
        value={measure}
        onChange={setMeasure}
      />
      {sections.map((section, index) => {
        const benchmarks = comparison.sections[index];
        return (
          benchmarks && (
            <View key={index} style={[styles.section, { backgroundColor: colors.surface }]}>
              <SectionBars section={section} measure={measure} {...benchmarks} />
            </View>
          )
        );
      })}
    </Card>
  );
}

type SectionBarsProps = Comparison['sections'][number] & { section: Section; measure: Measure };

function SectionBars({ section, average, topper, measure }: SectionBarsProps): ReactElement {
  const ownTone = section.subject ? subjectTones[section.subject] : 'accent';
  const rows: { label: string; benchmark: Benchmark; tone: Tone }[] = [
    { label: 'You', benchmark: section, tone: ownTone },
    { label: 'Average', benchmark: average, tone: 'neutral' },
    { label: 'Topper', benchmark: topper, tone: 'success' },
  ];
  const fullScale = {
    score: section.maxScore,
    accuracy: 1,
    timeSec: Math.max(1, section.timeSec, average.timeSec, topper.timeSec),
  }[measure];

  return (
    <>
      <Text variant="row">{section.name}</Text>
      {rows.map(({ label, benchmark, tone }) => {
        const value = measureFormatters[measure](benchmark);
        return (
          <View
            key={label}
            accessible
            aria-label={`${section.name}, ${label}: ${value}`}
            style={styles.row}
          >
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
            <View style={styles.bar}>
              <ShareBar share={Math.max(0, benchmark[measure] ?? 0) / fullScale} tone={tone} />
            </View>
            <Text
              variant="label"
              align="right"
              isTabular
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={measure === 'timeSec' ? styles.duration : styles.value}
            >
              {value}
            </Text>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, padding: spacing.md, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 4 },
  bar: { flex: 6.5 },
  value: { flex: 3 },
  duration: { flex: 4.5 },
});
