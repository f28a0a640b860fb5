import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { Schemas } from '@/api/types';
import type { IconComponent } from '@/components/ui/Icon';
import { formatNumber } from '@/lib/format';
import type { User } from '@/store/authStore';
import type { Tone } from '@/theme';

interface NotificationDescription {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  /** The route of the notification's subject. */
  path: string;
}

export function describeNotification(
  { event, actorId, actorName }: Schemas['Notification'],
  role: User['role'],
): NotificationDescription {
  const name = actorName ?? 'Someone';
  switch (event.kind) {
    case 'friendRequested':
      return {
        icon: UserPlus,
        tone: 'accent',
        title: `${name} sent you a friend request`,
        message: 'Friends compare ranks on leaderboards.',
        path: '/friends',
      };
    case 'friendAccepted':
      return {
        icon: UserCheck,
        tone: 'success',
        title: `${name} accepted your request`,
        message: 'You are now friends.',
        path: '/friends',
      };
    case 'mentorLinked':
      return {
        icon: GraduationCap,
        tone: 'info',
        ...(role === 'mentor'
          ? {
              title: `${name} added you as a mentor`,
              message: 'You can now see their reports.',
              path: `/students/${actorId}`,
            }
          : {
              title: `${name} is now your mentor`,
              message: 'They can see your reports. You can remove them at any time.',
              path: '/mentors',
            }),
      };
    case 'doubtReplied':
      return {
        icon: MessagesSquare,
        tone: 'chemistry',
        title: `${name} replied to your doubt`,
        message: event.threadTitle,
        path: `/doubts/${event.threadId}`,
      };
    case 'regraded':
      return {
        icon: RefreshCw,
        tone: 'warning',
        title: `Your score changed from ${formatNumber(event.oldScore)} to ${formatNumber(event.newScore)}`,
        message: `An answer key in ${event.testTitle} was corrected.`,
        path: `/attempts/${event.attemptId}/result`,
      };
  }
}
