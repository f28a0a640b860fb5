import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { mentorsQueryOptions, unlinkMentor } from '@/api/mentors';
import type { Schemas } from '@/api/types';
import { ConfirmActionDrawer } from '@/components/people/ConfirmActionDrawer';
import { useDrawerSubject } from '@/components/people/useDrawerSubject';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatDate } from '@/lib/format';

import { InviteMentorDrawer } from './InviteMentorDrawer';
import { LinkMentorDrawers } from './LinkMentorDrawers';
import { MentorAccessList } from './MentorAccessList';

type Mentor = Schemas['LinkedUser'];

/** A student's mentors, with both ways to link one. */
export function MentorsScreen(): ReactElement {
  const query = useInfiniteQuery({ ...mentorsQueryOptions, staleTime: 0 });
  const [isInviting, setIsInviting] = useState(false);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const unlinking = useDrawerSubject<Mentor>();
  const hasMentors = Boolean(query.data?.pages[0]?.items.length);

  function closeInvite(): void {
    setIsInviting(false);
    // The mentor may have used the code while it was on screen.
    void query.refetch();
  }

  return (
    <Screen
      header={<ScreenHeader title="Mentors" />}
      footer={
        <>
          <Button label="Invite a mentor" onPress={() => setIsInviting(true)} />
          <Button
            variant="secondary"
            label="Enter a mentor’s code"
            onPress={() => setIsEnteringCode(true)}
          />
        </>
      }
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        header={
          <>
            <MentorAccessList />
            {hasMentors && <SectionHeader title="Your mentors" />}
          </>
        }
        gap={0}
        getKey={({ id }) => id}
        renderItem={(mentor) => (
          <MentorRow mentor={mentor} onUnlink={() => unlinking.open(mentor)} />
        )}
        skeleton={<SkeletonList rowCount={2} />}
        empty={
          <EmptyState
            illustration="people"
            title="No mentors linked"
            message="Invite a teacher or parent to follow your progress."
          />
        }
      />
      <InviteMentorDrawer isOpen={isInviting} onClose={closeInvite} />
      <LinkMentorDrawers isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
      {unlinking.subject && (
        <UnlinkMentorDrawer
          mentor={unlinking.subject}
          isOpen={unlinking.isOpen}
          onClose={unlinking.close}
        />
      )}
    </Screen>
  );
}

function MentorRow({ mentor, onUnlink }: { mentor: Mentor; onUnlink: () => void }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={mentor.displayName} />}
      title={mentor.displayName}
      subtitle={`Linked on ${formatDate(mentor.linkedAt)}`}
      trailing={
        <Button
          variant="outline"
          size="small"
          label="Unlink"
          accessibilityLabel={`Unlink ${mentor.displayName}`}
          onPress={onUnlink}
        />
      }
    />
  );
}

type UnlinkProps = { mentor: Mentor; isOpen: boolean; onClose: () => void };

function UnlinkMentorDrawer({ mentor, ...drawerProps }: UnlinkProps): ReactElement {
  return (
    <ConfirmActionDrawer
      {...drawerProps}
      title={`Unlink ${mentor.displayName}?`}
      message="They lose access to your reports at once. Any unused invite code stops working too."
      confirmLabel="Unlink mentor"
      successMessage={`${mentor.displayName} unlinked`}
      action={() => unlinkMentor(mentor.id)}
      isDestructive
    />
  );
}
