import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout, spacing } from '@/theme';

import { type BankFilter, changeFilter, listActiveFilters } from './bankFilter';

type Props = {
  filter: BankFilter;
  onChange: (filter: BankFilter) => void;
  onOpenFilters: () => void;
};

/** The Filters button, then one button that removes each active filter. It has its own gutter. */
export function ActiveFilterChips({ filter, onChange, onOpenFilters }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Button
        variant="outline"
        size="small"
        icon={SlidersHorizontal}
        label="Filters"
        onPress={onOpenFilters}
      />
      {listActiveFilters(filter).map(({ key, label }) => (
        <Button
          key={key}
          variant="secondary"
          size="small"
          icon={X}
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          onPress={() => onChange(changeFilter(filter, { [key]: undefined }))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: spacing.xs },
});
