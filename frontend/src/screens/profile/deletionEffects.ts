import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Library from 'lucide-react-native/icons/library';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

import type { IconComponent } from '@/components/ui/Icon';
import type { User } from '@/store/authStore';

export interface DeletionEffect {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  /** Absent when the effect applies to every role. */
  roles?: User['role'][];
}

export const ERASED_DATA: DeletionEffect[] = [
  { icon: UserRound, title: 'Your name, email and password' },
  {
    icon: ChartNoAxesColumn,
    title: 'Your attempts, ranks and reports',
    roles: ['student', 'editor'],
  },
  { icon: Users, title: 'Your links to friends and mentors', roles: ['student'] },
  { icon: Users, title: 'Your links to students', roles: ['mentor'] },
  { icon: Smartphone, title: 'Your answers and drafts on this phone' },
];

export const KEPT_DATA: DeletionEffect[] = [
  {
    icon: MessagesSquare,
    title: 'The text of your doubts and replies',
    subtitle: 'Their photos are erased.',
  },
  {
    icon: Receipt,
    title: 'Purchase records',
    subtitle: 'A new account can restore them. They are not refunded.',
    roles: ['student'],
  },
  { icon: Library, title: 'Your questions, tests and series', roles: ['editor'] },
];
