import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { blockAuthor, deletePost, invalidateDoubts, reportPost, restorePost } from '@/api/doubts';
import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { RadioList } from '@/components/ui/RadioList';
import { toSelectOptions } from '@/lib/labels';
import { showToast } from '@/lib/toast';

import { type PostHeader, reportReasonLabels } from './doubtWording';

export type PostAction = 'report' | 'block' | 'restore' | 'delete';

type Reason = Schemas['DoubtReportReason'];

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest: (postId: string, reason: Reason) => Promise<void>;
}

type Props = {
  action: PostAction;
  post: PostHeader;
  isOpeningPost: boolean;
  isOpen: boolean;
  onClose: () => void;
  onDone?: () => void;
};

function getConfirmation({ action, post, isOpeningPost }: Props): Confirmation {
  const noun = isOpeningPost ? 'doubt' : 'reply';
  const confirmations: Record<PostAction, Confirmation> = {
    report: {
      title: `Report this ${noun}`,
      message: 'An editor will look at it. Its author is not told who reported it.',
      confirmLabel: 'Send report',
      successMessage: 'Reported. Thank you.',
      sendRequest: reportPost,
    },
    block: {
      title: `Block ${post.authorName}?`,
      message:
        'You will not see their doubts or replies, and they cannot reply to yours. You can unblock them in Profile.',
      confirmLabel: 'Yes, block',
      successMessage: `${post.authorName} is blocked`,
      sendRequest: blockAuthor,
    },
    restore: {
      title: `${post.isHidden ? 'Restore' : 'Keep'} this ${noun}?`,
      message: 'Everyone will be able to see it, and the reports so far will not count again.',
      confirmLabel: post.isHidden ? 'Yes, restore' : 'Yes, keep',
      successMessage: `The ${noun} is visible to everyone`,
      sendRequest: restorePost,
    },
    delete: {
      title: `Delete this ${noun}?`,
      message: isOpeningPost
        ? 'Its replies and any photo go with it. This cannot be undone.'
        : 'This cannot be undone.',
      confirmLabel: 'Yes, delete',
      successMessage: `The ${noun} is deleted`,
      sendRequest: deletePost,
    },
  };
  return confirmations[action];
}

/** Confirms and sends one action on a post. Key it by action and post, so that its state resets. */
export function PostActionDrawer(props: Props): ReactElement {
  const { action, post, isOpen, onClose, onDone } = props;
  const { sendRequest, successMessage, ...wording } = getConfirmation(props);
  const [reason, setReason] = useState<Reason>('abuse');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendRequest(post.id, reason),
    onSuccess: () => {
      showToast(successMessage, 'success');
      void invalidateDoubts();
    },
  });

  function finishAction(): void {
    onClose();
    onDone?.();
  }

  return (
    <ConfirmDrawer
      {...wording}
      isOpen={isOpen}
      onClose={onClose}
      isDestructive={action === 'delete' || action === 'block'}
      isLoading={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: finishAction })}
    >
      {error ? (
        <Banner tone="error" title="That did not go through" message={getErrorMessage(error)} />
      ) : null}
      {action === 'report' && (
        <RadioList
          options={toSelectOptions(reportReasonLabels)}
          value={reason}
          onChange={setReason}
        />
      )}
    </ConfirmDrawer>
  );
}
