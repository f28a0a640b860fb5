import { useState, type ReactElement } from 'react';

import type { FieldFrameProps } from './FieldFrame';
import { PickerDrawer } from './PickerDrawer';
import { PickerTrigger } from './PickerTrigger';
import { findOptionLabel, type SelectProps } from './selectOption';

type Props<Value extends string> = SelectProps<Value> & FieldFrameProps & { placeholder: string };

/** A form field whose value is chosen in a `PickerDrawer`. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...triggerProps
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectProps = { options, value, onChange };
  return (
    <>
      <PickerTrigger
        {...triggerProps}
        selectedLabel={findOptionLabel(selectProps)}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <PickerDrawer
        {...selectProps}
        title={triggerProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
