import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { examLabels } from '@/lib/labels';

import type { ReportTabProps } from './reportTabProps';

export function EmptyReport({ filter, isReadOnly, onClearFilters }: ReportTabProps): ReactElement {
  const testName = filter.exam ? `${examLabels[filter.exam]} tests` : 'tests';
  const findTest = {
    label: 'Find a test',
    onPress: () => router.navigate({ pathname: '/series', params: { exam: filter.exam } }),
  };
  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          illustration="chart"
          title={filter.period === 'all' ? `No ${testName} yet` : `No ${testName} in this period`}
          message={
            isReadOnly
              ? 'Reports appear here once the student submits a test.'
              : 'Submit a test to see where your marks go.'
          }
          action={isReadOnly ? undefined : findTest}
        />
        {onClearFilters && (
          <Button variant="ghost" label="Show all tests" onPress={onClearFilters} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
