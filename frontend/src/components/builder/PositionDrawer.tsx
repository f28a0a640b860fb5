import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { TextField } from '@/components/ui/TextField';

import { createIntegerSchema, getFieldError } from './builderFields';

type FormProps = { count: number; onMove: (toIndex: number) => void };

type Props = FormProps & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The item's other actions. */
  children: ReactNode;
};

/** The actions on one item of an ordered list, with a move to any position. */
export function PositionDrawer({ count, onMove, children, ...drawerProps }: Props): ReactElement {
  function moveAndClose(toIndex: number): void {
    onMove(toIndex);
    drawerProps.onClose();
  }

  return (
    <Drawer {...drawerProps}>
      {children}
      {count > 1 && <PositionForm count={count} onMove={moveAndClose} />}
    </Drawer>
  );
}

function PositionForm({ count, onMove }: FormProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitPosition(): void {
    const schema = createIntegerSchema(1, count, `Enter a position from 1 to ${count}.`);
    const message = getFieldError(schema, text);
    setError(message);
    if (!message) onMove(schema.parse(text) - 1);
  }

  return (
    <>
      <TextField
        label="Move to position"
        placeholder={`1 to ${count}`}
        inputMode="numeric"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitPosition}
      />
      <Button variant="secondary" label="Move" onPress={submitPosition} />
    </>
  );
}
