import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { PageTitle } from '@/components/ui/PageTitle';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ExportQuestionsButton } from '@/screens/question-import/ExportQuestionsButton';
import { spacing } from '@/theme';

type Props = { isTab: boolean; filter: Schemas['QuestionFilter'] };

export function BankHeader({ isTab, filter }: Props): ReactElement {
  const exportButton = <ExportQuestionsButton filter={filter} />;
  if (!isTab) return <ScreenHeader title="Questions" trailing={exportButton} />;
  return (
    <PageTitle
      title="Questions"
      trailing={
        <View style={styles.buttons}>
          {exportButton}
          <IconButton
            variant="primary"
            icon={Plus}
            label="New question"
            onPress={() => router.push('/editor/questions/new')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
