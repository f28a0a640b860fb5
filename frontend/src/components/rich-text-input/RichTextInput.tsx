import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { BareInput } from '@/components/ui/BareInput';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { FieldFrame, type FieldFrameProps, getFieldBoxStyle } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useImageAttachment } from '@/hooks/useImageAttachment';
import { spacing, useTheme } from '@/theme';

import { AttachmentStatus } from './AttachmentStatus';
import { PreviewContent } from './RichTextPreview';
import type { Snippet } from './snippets';
import { hasMarkup, insertImage, insertSnippet } from './sourceEditing';
import { SymbolBar } from './SymbolBar';
import { type RichTextPreviewState, useRichTextPreview } from './useRichTextPreview';
import { useSourceCursor } from './useSourceCursor';

type Props = FieldFrameProps & {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  /** One line high, with the symbol bar only while it is the last focused rich-text input. */
  isCompact?: boolean;
  /** `errors` when the screen draws its own preview. `none` for users who are not editors. */
  preview?: 'document' | 'errors' | 'none';
  canAttachImage?: boolean;
  /** Shows a counter. */
  maxCharacterCount?: number;
  /** Drawn inside the box, after the text. */
  trailing?: ReactNode;
};

/** Outlasts a blur, so that the symbol bar stays while the photo picker has the focus. */
const useLastFocusedInput = create<{ id?: string }>(() => ({}));

/** A field for rich-text source, with a symbol bar, image attachment and a live preview. */
export function RichTextInput({
  value,
  onChange,
  placeholder,
  isCompact = false,
  preview = 'document',
  canAttachImage = true,
  maxCharacterCount,
  trailing,
  ...frameProps
}: Props): ReactElement {
  const theme = useTheme();
  const id = useId();
  const isLastFocused = useLastFocusedInput((state) => state.id === id);
  const [isFocused, setIsFocused] = useState(false);
  const { inputRef, inputProps, applyEdit } = useSourceCursor(value, onChange);
  const attachment = useImageAttachment(({ url }) =>
    applyEdit((source, selection) => insertImage(source, selection, url)),
  );
  const isPreviewed = preview !== 'none' && hasMarkup(value);
  const previewState = useRichTextPreview(isPreviewed ? value : '');
  const error = previewState.formulaError ?? frameProps.error;

  function insertSymbol(snippet: Snippet): void {
    applyEdit((source, selection) => insertSnippet(source, selection, snippet));
    inputRef.current?.focus();
  }

  const attachButton = canAttachImage && (
    <IconButton
      variant="plain"
      icon={ImagePlus}
      label={`Add image to ${frameProps.label}`}
      isDisabled={attachment.isBusy}
      onPress={attachment.attachImage}
    />
  );

  const counter = maxCharacterCount !== undefined && (
    <CharacterCounter text={value} maxCount={maxCharacterCount} />
  );

  return (
    <FieldFrame {...frameProps} error={error} counter={counter}>
      <View style={[getFieldBoxStyle(theme, { hasError: Boolean(error), isFocused }), styles.box]}>
        {(!isCompact || isLastFocused) && (
          <SymbolBar
            label={`Symbols for ${frameProps.label}`}
            onInsert={insertSymbol}
            trailing={attachButton}
          />
        )}
        <View style={styles.inputLine}>
          <BareInput
            ref={inputRef}
            {...inputProps}
            aria-label={frameProps.label}
            accessibilityHint={error ?? frameProps.hint}
            placeholder={placeholder}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            onFocus={() => {
              setIsFocused(true);
              useLastFocusedInput.setState({ id });
            }}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, !isCompact && styles.tallInput]}
          />
          {trailing}
        </View>
        {isPreviewed && preview === 'document' && <InlinePreview state={previewState} />}
      </View>
      <AttachmentStatus attachment={attachment} />
    </FieldFrame>
  );
}

function InlinePreview({ state }: { state: RichTextPreviewState }): ReactElement {
  const { colors } = useTheme();
  const previewColors = { borderColor: colors.divider, backgroundColor: colors.background };
  return (
    <View style={[styles.preview, previewColors]}>
      <Text variant="caption" color="textMuted">
        Students see
      </Text>
      <PreviewContent state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingHorizontal: 0,
    overflow: 'hidden',
  },
  inputLine: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: 50, maxHeight: 260, paddingHorizontal: spacing.lg, textAlignVertical: 'top' },
  tallInput: { minHeight: 120 },
  preview: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
