import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme';

import { type BulkActionName, bulkActionWording } from './bulkActionWording';
import type { BulkAction } from './useBulkAction';
import type { QuestionSelection } from './useQuestionSelection';

type Props = { selection: QuestionSelection; bulkAction: BulkAction };

const ACTION_NAMES: BulkActionName[] = ['openForPractice', 'closeForPractice', 'publish'];

export function BulkActionBar({ selection, bulkAction }: Props): ReactElement {
  const { error, isRunning, openDrawer } = bulkAction;
  const isEmpty = selection.selectedIds !== 'allMatches' && selection.selectedIds.length === 0;
  return (
    <>
      {error && !openDrawer ? <Banner tone="error" title={getErrorMessage(error)} /> : null}
      <View style={styles.buttons}>
        {ACTION_NAMES.map((name) => (
          <Button
            key={name}
            variant={name === 'publish' ? 'primary' : 'secondary'}
            size="small"
            label={bulkActionWording[name].label}
            isLoading={isRunning && name === bulkAction.name}
            isDisabled={isEmpty || (isRunning && name !== bulkAction.name)}
            onPress={() => bulkAction.requestAction(name)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
