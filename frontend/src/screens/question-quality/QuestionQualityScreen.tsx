import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getQualityQueryOptions, invalidateQuality } from '@/api/questionQuality';
import { getQuestionQueryOptions } from '@/api/questions';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tabs } from '@/components/ui/Tabs';
import { formatNumber } from '@/lib/format';
import { toSelectOptions } from '@/lib/labels';
import { radii, spacing } from '@/theme';

import { QuestionAnswers } from './QuestionAnswers';
import { RegradeHistory } from './RegradeHistory';
import { ReportList } from './ReportList';

type Tab = 'answers' | 'reports' | 'regrades';

export function QuestionQualityScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const [tab, setTab] = useState<Tab>('answers');
  const questionQuery = useQuery(getQuestionQueryOptions(questionId));
  const qualityQuery = useQuery(getQualityQueryOptions(questionId));
  const question = getVisibleData(questionQuery);
  const openCount = getVisibleData(qualityQuery)?.openReportCount ?? 0;
  const tabLabels: Record<Tab, string> = {
    answers: 'Answers',
    reports: openCount > 0 ? `Reports (${formatNumber(openCount)})` : 'Reports',
    regrades: 'Regrades',
  };
  const skeleton = [18, 72, 64, 64, 64, 64, 120].map((height, index) => (
    <Skeleton key={index} height={height} radius={radii.input} />
  ));

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Question quality" />
          {question && <Tabs options={toSelectOptions(tabLabels)} value={tab} onChange={setTab} />}
        </>
      }
      footer={question && <QualityActions questionId={questionId} />}
      isScrollable={tab === 'answers'}
      isPadded={tab === 'answers'}
      onRefresh={invalidateQuality}
    >
      {tab === 'reports' && <ReportList questionId={questionId} openCount={openCount} />}
      {tab === 'regrades' && <RegradeHistory questionId={questionId} />}
      {tab === 'answers' &&
        (question ? (
          <QueryView query={qualityQuery} skeleton={skeleton}>
            {(quality) => <QuestionAnswers question={question} quality={quality} />}
          </QueryView>
        ) : (
          <QueryFallback query={questionQuery} skeleton={skeleton} />
        ))}
    </Screen>
  );
}

function QualityActions({ questionId }: { questionId: string }): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label="Edit"
        onPress={() => router.push(`/editor/questions/${questionId}`)}
        style={styles.action}
      />
      <Button
        label="Regrade"
        onPress={() => router.push(`/editor/questions/${questionId}/regrade`)}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '46%' },
});
