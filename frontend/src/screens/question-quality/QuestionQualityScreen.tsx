import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getQualityQueryOptions, invalidateQuality } from '@/api/questionQuality';
import { getQuestionQueryOptions } from '@/api/questions';
import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { questionTypeLabels } from '@/lib/labels';
import { describeKeyChange } from '@/screens/regrade/regradeWording';
import { radii, spacing } from '@/theme';

import { AnswerDistribution } from './AnswerDistribution';
import { KeyFlagCard } from './KeyFlagCard';
import { RegradeHistory } from './RegradeHistory';
import { ReportList } from './ReportList';
import { StatisticsCard } from './StatisticsCard';

type ContentProps = { question: Schemas['QuestionDetail']; quality: Schemas['QuestionQuality'] };

export function QuestionQualityScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const questionQuery = useQuery(getQuestionQueryOptions(questionId));
  const qualityQuery = useQuery(getQualityQueryOptions(questionId));
  const question = getVisibleData(questionQuery);
  const skeleton = [18, 72, 64, 64, 64, 64, 120].map((height, index) => (
    <Skeleton key={index} height={height} radius={radii.input} />
  ));

  return (
    <Screen
      header={<ScreenHeader title="Question quality" />}
      footer={question && <QualityActions questionId={questionId} />}
      onRefresh={invalidateQuality}
    >
      {question ? (
        <QueryView query={qualityQuery} skeleton={skeleton}>
          {(quality) => <QualityContent question={question} quality={quality} />}
        </QueryView>
      ) : (
        <QueryFallback query={questionQuery} skeleton={skeleton} />
      )}
    </Screen>
  );
}

function QualityContent({ question, quality }: ContentProps): ReactElement {
  const { id, topic, gradingOverride, glyphs } = question;
  const facts = [
    topic?.name,
    questionTypeLabels[question.type],
    `In ${formatCount(question.testCount, 'test')}`,
  ];
  return (
    <>
      {quality.keyFlag && <KeyFlagCard questionId={id} flag={quality.keyFlag} />}
      {gradingOverride && <Banner title="Regraded" message={describeKeyChange(gradingOverride)} />}
      <Text variant="meta" color="textMuted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <RichText document={question.textDocument} glyphs={glyphs} />
      <AnswerDistribution question={question} statistics={quality.statistics} />
      <StatisticsCard statistics={quality.statistics} />
      <Card>
        <Text role="heading" variant="header">
          Explanation
        </Text>
        <RichText size="body" document={question.explanationDocument} glyphs={glyphs} />
      </Card>
      <ReportList questionId={id} openCount={quality.openReportCount} />
      <RegradeHistory questionId={id} />
    </>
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
