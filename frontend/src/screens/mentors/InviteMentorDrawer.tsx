import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { cancelMentorInvite, mentorInviteQueryOptions } from '@/api/mentors';
import { CodeCard } from '@/components/people/CodeCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatDuration } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { radii } from '@/theme';

import { MINUTE_MS } from './activityCalendar';
import { MentorAccessList } from './MentorAccessList';

type Props = { isOpen: boolean; onClose: () => void };

export function InviteMentorDrawer({ isOpen, onClose }: Props): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <Drawer isOpen={isOpen} onClose={onClose} title="Invite a mentor">
      <Text color="textSecondary">
        Give this code only to a teacher or parent. Whoever enters it first is linked at once.
      </Text>
      <InviteDetails now={now} onCancelled={onClose} />
    </Drawer>
  );
}

type DetailsProps = { now: number; onCancelled: () => void };

/** Mounts with the drawer's content, so an invite is created only when the drawer opens. */
function InviteDetails({ now, onCancelled }: DetailsProps): ReactElement {
  const query = useQuery(mentorInviteQueryOptions);
  const cancellation = useMutation({
    mutationFn: cancelMentorInvite,
    onSuccess: () => {
      onCancelled();
      showToast('Invite cancelled', 'success');
    },
  });

  return (
    <QueryView query={query} skeleton={<Skeleton height={280} radius={radii.card} />}>
      {({ code, expiresAt }) => (
        <>
          <CodeCard
            label="Invite code"
            code={code}
            hint={describeExpiry(Date.parse(expiresAt) - now)}
            shareMessage={`Follow my progress on Kasoti: sign up as a mentor and enter ${code} under Students.`}
          />
          <MentorAccessList />
          {cancellation.error && (
            <Banner tone="error" title={getErrorMessage(cancellation.error)} />
          )}
          <Button
            variant="outline"
            label="Cancel this invite"
            isLoading={cancellation.isPending}
            onPress={() => cancellation.mutate()}
          />
        </>
      )}
    </QueryView>
  );
}

function describeExpiry(remainingMs: number): string {
  if (remainingMs <= 0) return 'This code has expired. Open the invite again for a new one.';
  const remainingMinutes = Math.max(1, Math.floor(remainingMs / MINUTE_MS));
  return `Works once. Expires in ${formatDuration(remainingMinutes * 60)}.`;
}
