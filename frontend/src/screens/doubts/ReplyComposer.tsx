import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { createReply } from '@/api/doubts';
import { getErrorMessage } from '@/api/errors';
import { RichTextInput } from '@/components/rich-text-input/RichTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/lib/toast';
import { useDraft } from '@/store/draftStore';
import { layout, spacing, useTheme } from '@/theme';

import { replyDraftStore } from './doubtDrafts';
import { getBodyError, MAX_BODY_LENGTH } from './postRules';
import { usePostSubmission } from './usePostSubmission';

export function ReplyComposer({ threadId }: { threadId: string }): ReactElement | null {
  const { colors } = useTheme();
  const draft = useDraft(replyDraftStore, threadId, { body: '' });
  const { areErrorsShown, isPending, error, submitPost } = usePostSubmission(draft);
  const { body } = draft.values;
  const bodyError = getBodyError(body);
  const requestError = error ? getErrorMessage(error) : undefined;
  if (!draft.isRestored) return null;

  function submitReply(): void {
    submitPost(bodyError ? undefined : (id) => createReply(threadId, { id, body }), () => {
      Keyboard.dismiss();
      showToast('Reply posted', 'success');
    });
  }

  const sendControl = (
    <View style={styles.send}>
      {isPending ? (
        <ActivityIndicator aria-label="Posting reply" color={colors.accentText} />
      ) : (
        <IconButton
          variant={bodyError ? 'plain' : 'primary'}
          icon={SendHorizontal}
          label="Post reply"
          onPress={submitReply}
        />
      )}
    </View>
  );

  return (
    <RichTextInput
      isCompact
      label="Your reply"
      placeholder="Write a reply"
      preview="none"
      canAttachImage={false}
      maxCharacterCount={body === '' ? undefined : MAX_BODY_LENGTH}
      value={body}
      error={areErrorsShown ? bodyError : requestError}
      onChange={(text) => draft.updateValues({ body: text })}
      trailing={sendControl}
    />
  );
}

const styles = StyleSheet.create({
  send: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    width: layout.touchTarget,
    height: layout.touchTarget,
    margin: spacing.xs,
  },
});
