import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/lib/navigateBack';
import { useCurrentUser } from '@/store/authStore';

import { type PostAction, PostActionDrawer } from './PostActionDrawer';

type Props = { post: Schemas['DoubtPost']; isOpeningPost: boolean };

/** Opens on mount with the actions that the user may take on `post`. */
export function PostMenu({ post, isOpeningPost }: Props): ReactElement {
  const isEditor = useCurrentUser().role === 'editor';
  const [isOpen, setIsOpen] = useState(true);
  const [action, setAction] = useState<PostAction>();
  const canDelete = post.isOwn || isEditor;
  const canBlock = !canDelete && !post.isByEditor && post.authorName !== null;
  const isThreadRemoved = isOpeningPost && (action === 'delete' || action === 'block');

  return (
    <>
      <Drawer
        title={isOpeningPost ? 'This doubt' : 'This reply'}
        isOpen={isOpen && !action}
        onClose={() => setIsOpen(false)}
      >
        <View>
          {!canDelete && (
            <ListRow
              icon={Flag}
              tone="warning"
              title={post.isReported ? 'You have reported this' : 'Report'}
              onPress={post.isReported ? undefined : () => setAction('report')}
            />
          )}
          {canBlock && (
            <ListRow
              icon={Ban}
              isDestructive
              title={`Block ${post.authorName}`}
              onPress={() => setAction('block')}
            />
          )}
          {isEditor && post.isHidden && (
            <ListRow
              icon={Eye}
              tone="success"
              title="Restore"
              onPress={() => setAction('restore')}
            />
          )}
          {canDelete && (
            <ListRow
              icon={Trash}
              isDestructive
              title="Delete"
              onPress={() => setAction('delete')}
            />
          )}
        </View>
      </Drawer>
      {action && (
        <PostActionDrawer
          action={action}
          post={post}
          isOpeningPost={isOpeningPost}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          onDone={isThreadRemoved ? navigateBack : undefined}
        />
      )}
    </>
  );
}
