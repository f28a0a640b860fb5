import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { BankFilter } from '@/components/questions/bankFilter';
import { QuestionFilterFields } from '@/components/questions/QuestionFilterFields';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { layout, spacing, useTheme } from '@/theme';

type Props = { filter: BankFilter; onChange: (filter: BankFilter) => void };

/** The filters beside the list, on a wide screen. A change applies at once. */
export function FilterPanel({ filter, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { borderColor: colors.divider }]}
      contentContainerStyle={styles.content}
    >
      <SectionHeader title="Filters" action={{ label: 'Clear all', onPress: () => onChange({}) }} />
      {filter.importId && (
        <Chip
          icon={X}
          label="From one import"
          isSelected
          onPress={() => onChange({ ...filter, importId: undefined })}
        />
      )}
      <QuestionFilterFields filter={filter} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 320, borderRightWidth: 1 },
  content: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingVertical: spacing.md },
});
