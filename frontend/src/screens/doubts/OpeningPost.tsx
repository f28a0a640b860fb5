import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { ZoomableImage } from '@/components/rich-text/ZoomableImage';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/store/authStore';

import { LinkedQuestionCard } from './LinkedQuestionCard';
import { PostByline } from './PostByline';

type Props = { thread: Schemas['DoubtThread']; onOpenMenu: () => void };

export function OpeningPost({ thread, onOpenMenu }: Props): ReactElement {
  const { role } = useCurrentUser();
  const { openingPost, image, linkedQuestion } = thread;
  return (
    <>
      {openingPost.isHidden && (
        <Banner
          tone="warning"
          icon={EyeOff}
          title="Hidden after reports"
          message="Only its author and editors can see this doubt until an editor reviews it."
        />
      )}
      <Text role="heading" variant="heroTitle">
        {thread.title}
      </Text>
      <PostByline post={openingPost} onOpenMenu={onOpenMenu} />
      <RichText document={openingPost.body} glyphs={thread.glyphs} />
      {image && (
        <ZoomableImage
          url={image.url}
          width={image.width}
          height={image.height}
          description="Attached photo"
        />
      )}
      {linkedQuestion && <LinkedQuestionCard question={linkedQuestion} />}
      {thread.hasLinkedQuestion && !linkedQuestion && (
        <Banner
          tone="neutral"
          icon={Lock}
          title="About a test question"
          message={
            role === 'mentor'
              ? 'Test questions are not shown to mentors.'
              : 'You can see it after you submit a test that has it.'
          }
        />
      )}
    </>
  );
}
