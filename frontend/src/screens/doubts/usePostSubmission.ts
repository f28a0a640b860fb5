import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { invalidateDoubts } from '@/api/doubts';
import { ApiError } from '@/api/errors';
import { playHaptic } from '@/lib/haptics';

interface PostDraft {
  values: { postId?: string };
  updateValues: (changes: { postId?: string }) => void;
  discardDraft: () => void;
}

interface PostSubmission {
  /** True from a submit that validation stopped until the next valid submit. */
  areErrorsShown: boolean;
  isPending: boolean;
  error: unknown;
  /** Pass undefined when the draft is invalid. `onPosted` runs only while the form is mounted. */
  submitPost: (sendPost: SendPost | undefined, onPosted: (postId: string) => void) => void;
}

type SendPost = (postId: string) => Promise<void>;

/** Posts a draft under an id that the draft keeps, so a retry posts once, also after a restart. */
export function usePostSubmission(draft: PostDraft): PostSubmission {
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const mutation = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onSuccess: () => {
      playHaptic('success');
      draft.discardDraft();
      void invalidateDoubts();
    },
    onError: (error) => {
      playHaptic('error');
      // The earlier request arrived and the draft was edited since, so it is now another post.
      if (error instanceof ApiError && error.code === 'postIdTaken') {
        draft.updateValues({ postId: undefined });
        void invalidateDoubts();
      }
    },
  });

  return {
    areErrorsShown,
    isPending: mutation.isPending,
    error: mutation.error,
    submitPost: (sendPost, onPosted) => {
      setAreErrorsShown(sendPost === undefined);
      if (!sendPost) return;
      const postId = draft.values.postId ?? randomUUID();
      draft.updateValues({ postId });
      mutation.mutate(() => sendPost(postId), { onSuccess: () => onPosted(postId) });
    },
  };
}
