import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/lib/navigateBack';
import { layout, spacing } from '@/theme';

import { clearSavedSolutions, MAX_SAVED_COUNT, useSavedSolutions } from './savedSolutions';
import { SolutionCard } from './SolutionCard';

export function SavedSolutionsScreen(): ReactElement {
  const entries = useSavedSolutions((state) => state.entries);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: clearSavedSolutions,
    onSuccess: () => setIsConfirming(false),
  });
  const isEmpty = entries.length === 0;
  const removeButton = (
    <IconButton icon={Trash} label="Remove all" onPress={() => setIsConfirming(true)} />
  );
  return (
    <Screen
      header={<ScreenHeader title="Saved on this phone" trailing={!isEmpty && removeButton} />}
      isScrollable={isEmpty}
      isPadded={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          illustration="book"
          title="Nothing saved yet"
          message="Every solution you open is kept here, to read without a connection."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <SolutionCard solution={item} hasLocation />
            </View>
          )}
          ListHeaderComponent={
            <Text variant="meta" color="textMuted" style={styles.note}>
              Read these without a connection. The latest {MAX_SAVED_COUNT} are kept.
            </Text>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove the saved solutions?"
        message="This frees up space. You will need a connection to open them again."
        confirmLabel="Yes, remove"
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
      >
        {removal.isError && <Banner tone="error" title="They could not be removed. Try again." />}
      </ConfirmDrawer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.gutter, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.sm },
  note: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
