import type { ReactElement } from 'react';

import { Drawer } from './Drawer';
import { RadioList } from './RadioList';
import type { SelectProps } from './selectOption';

type Props<Value extends string> = SelectProps<Value> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
};

/** A drawer of options that closes when one is chosen. */
export function PickerDrawer<Value extends string>({
  options,
  value,
  onChange,
  ...drawerProps
}: Props<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    drawerProps.onClose();
  }

  return (
    <Drawer {...drawerProps}>
      <RadioList options={options} value={value} onChange={selectValue} />
    </Drawer>
  );
}
