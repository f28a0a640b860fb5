import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/rich-text/RichText';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/theme';

import { type RichTextPreviewState, useRichTextPreview } from './useRichTextPreview';

type Props = {
  source: string;
  size?: 'question' | 'body';
  /** Shown while `source` is empty. */
  placeholder?: string;
};

/** Draws unsaved source with the student's renderer. Only an editor may request a preview. */
export function RichTextPreview({ source, size, placeholder }: Props): ReactElement {
  const previewState = useRichTextPreview(source);
  if (source.trim() === '') return <Text color="textMuted">{placeholder}</Text>;
  return <PreviewContent state={previewState} size={size} />;
}

type ContentProps = Pick<Props, 'size'> & { state: RichTextPreviewState };

export function PreviewContent({
  state: { content, hasFailed, retry },
  size,
}: ContentProps): ReactElement {
  if (content) return <RichText {...content} size={size} />;
  if (!hasFailed) return <Skeleton height={22} width="60%" />;
  return (
    <View style={styles.failure}>
      <Text variant="meta" color="textMuted" style={styles.message}>
        The preview did not load.
      </Text>
      <TextLink label="Retry" onPress={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
