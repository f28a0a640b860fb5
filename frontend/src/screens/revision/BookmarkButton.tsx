import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { playHaptic } from '@/lib/haptics';

import { type AnnotationProps, useAnnotationChange } from './useAnnotationChange';

export function BookmarkButton(props: AnnotationProps): ReactElement {
  const { shown, change } = useAnnotationChange(props);
  const { isBookmarked } = shown;

  function toggleBookmark(): void {
    playHaptic('selection');
    change({ isBookmarked: !isBookmarked });
  }

  return (
    <IconButton
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      variant={isBookmarked ? 'primary' : 'neutral'}
      onPress={toggleBookmark}
    />
  );
}
