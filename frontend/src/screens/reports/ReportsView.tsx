import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportFilter } from '@/api/reports';
import { PickerPill } from '@/components/ui/PickerPill';
import { Screen } from '@/components/ui/Screen';
import { Tabs } from '@/components/ui/Tabs';
import { examFilterLabels, parseLabelKey, toSelectOptions, type Exam } from '@/lib/labels';
import { spacing } from '@/theme';

import { REPORT_TABS } from './reportTabs';

type Props = {
  /** A linked student, whose reports are shown read-only. By default, the user's own. */
  studentId?: string;
  defaultExam: Exam | null;
  /** Draws the title above the tabs, and positions the filter controls. */
  renderHeader: (filterControls: ReactElement) => ReactElement;
  hasTabBar?: boolean;
};

const periodLabels: Record<ReportFilter['period'], string> = {
  all: 'All time',
  week: '7 days',
  month: '30 days',
  quarter: '90 days',
};

/** The tab, exam and period are route parameters, so that other screens can link to them. */
export function ReportsView({
  studentId,
  defaultExam,
  renderHeader,
  hasTabBar,
}: Props): ReactElement {
  const params = useLocalSearchParams<{ tab?: string; exam?: string; period?: string }>();
  const tab = REPORT_TABS.find(({ value }) => value === params.tab) ?? REPORT_TABS[0];
  const exam = parseLabelKey(examFilterLabels, params.exam) ?? defaultExam ?? 'all';
  const period = parseLabelKey(periodLabels, params.period) ?? 'all';
  const isFiltered = exam !== 'all' || period !== 'all';

  const filterControls = (
    <View style={styles.filters}>
      <PickerPill
        title="Exam"
        options={toSelectOptions(examFilterLabels)}
        value={exam}
        onChange={(value) => router.setParams({ exam: value })}
      />
      <PickerPill
        title="Period"
        options={toSelectOptions(periodLabels)}
        value={period}
        onChange={(value) => router.setParams({ period: value })}
      />
    </View>
  );
  const header = (
    <>
      {renderHeader(filterControls)}
      <Tabs
        options={REPORT_TABS}
        value={tab.value}
        onChange={(value) => router.setParams({ tab: value })}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false} isPadded={false} hasTabBar={hasTabBar}>
      <View style={styles.content}>
        <tab.Content
          // Each filter starts scrolled to the top, with the default selection.
          key={`${exam} ${period}`}
          filter={{ exam: exam === 'all' ? undefined : exam, period, studentId }}
          isReadOnly={studentId !== undefined}
          onClearFilters={
            isFiltered ? () => router.setParams({ exam: 'all', period: 'all' }) : undefined
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  content: { flex: 1 },
});
