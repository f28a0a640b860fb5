import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { resolveReports } from '@/api/questionQuality';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme';

import { reportReasonLabels } from './qualityWording';

type Props = { questionId: string; report: Schemas['QuestionReport'] };

export function ReportCard({ questionId, report }: Props): ReactElement {
  const resolution = useMutation({
    mutationFn: (status: Schemas['QuestionReportResolution']['status']) =>
      resolveReports(questionId, { status, reportId: report.id }),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const pendingStatus = resolution.isPending ? resolution.variables : undefined;

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="row">{reportReasonLabels[report.reason]}</Text>
          <Text variant="meta" color="textMuted">
            {report.reporterName} · {formatDate(report.createdAt)}
          </Text>
        </View>
        {report.status === 'fixed' && <Badge tone="success" label="Fixed" />}
        {report.status === 'dismissed' && <Badge tone="neutral" label="Dismissed" />}
      </View>
      {report.comment ? <Text color="textSecondary">{report.comment}</Text> : null}
      {report.status === 'open' && (
        <View style={styles.actions}>
          <Button
            variant="outline"
            size="small"
            label="Dismiss"
            isLoading={pendingStatus === 'dismissed'}
            isDisabled={pendingStatus === 'fixed'}
            onPress={() => resolution.mutate('dismissed')}
            style={styles.action}
          />
          <Button
            variant="secondary"
            size="small"
            label="Mark fixed"
            isLoading={pendingStatus === 'fixed'}
            isDisabled={pendingStatus === 'dismissed'}
            onPress={() => resolution.mutate('fixed')}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '46%' },
});
