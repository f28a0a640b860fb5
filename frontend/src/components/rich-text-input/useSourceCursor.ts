import { type RefObject, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { SourceEdit, TextSelection } from './sourceEditing';

interface SourceCursor {
  inputRef: RefObject<TextInput | null>;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onSelectionChange' | 'onChangeText'>;
  /** Applies an edit at the selection, or at the end of a field that never had one. */
  applyEdit: (edit: (source: string, selection: TextSelection) => SourceEdit) => void;
}

export function useSourceCursor(value: string, onChange: (value: string) => void): SourceCursor {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(null);
  // Set only from an edit until the next event: a controlled selection disturbs Android keyboards.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  return {
    inputRef,
    inputProps: {
      value,
      selection: requestedSelection,
      onSelectionChange: (event) => {
        selectionRef.current = event.nativeEvent.selection;
        setRequestedSelection(undefined);
      },
      onChangeText: (text) => {
        setRequestedSelection(undefined);
        onChange(text);
      },
    },
    applyEdit: (edit) => {
      const selection = selectionRef.current ?? { start: value.length, end: value.length };
      const { source, cursorIndex } = edit(value, selection);
      selectionRef.current = { start: cursorIndex, end: cursorIndex };
      setRequestedSelection(selectionRef.current);
      onChange(source);
    },
  };
}
