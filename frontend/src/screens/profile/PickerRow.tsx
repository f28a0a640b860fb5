import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PickerDrawer } from '@/components/ui/PickerDrawer';
import { toSelectOptions } from '@/lib/labels';
import { useTheme } from '@/theme';

interface PickerRowProps<Value extends string> {
  title: string;
  icon: IconComponent;
  labels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value) => void;
  isSaving?: boolean;
}

/** A settings row that shows its value and opens a drawer to change it. */
export function PickerRow<Value extends string>({
  title,
  icon,
  labels,
  value,
  onChange,
  isSaving = false,
}: PickerRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={value ? labels[value] : 'Not chosen'}
        trailing={
          isSaving ? <ActivityIndicator aria-label="Saving" color={colors.accentText} /> : undefined
        }
        onPress={isSaving ? undefined : () => setIsOpen(true)}
      />
      <PickerDrawer
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={toSelectOptions(labels)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
