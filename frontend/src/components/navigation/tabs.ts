import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Library from 'lucide-react-native/icons/library';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { IconComponent } from '@/components/ui/Icon';
import type { User } from '@/store/authStore';

interface Tab {
  /** The route file's name in src/app/(tabs). */
  name: string;
  title: string;
  icon: IconComponent;
  roles: User['role'][];
}

/** Every tab, in display order. Each role starts on its first one. */
export const TABS: Tab[] = [
  { name: 'index', title: 'Home', icon: House, roles: ['student'] },
  { name: 'students', title: 'Students', icon: UsersRound, roles: ['mentor'] },
  { name: 'console', title: 'Console', icon: LayoutDashboard, roles: ['editor'] },
  { name: 'questions', title: 'Questions', icon: Library, roles: ['editor'] },
  { name: 'series', title: 'Series', icon: Layers, roles: ['student'] },
  { name: 'reports', title: 'Reports', icon: ChartNoAxesColumn, roles: ['student'] },
  { name: 'catalog', title: 'Series', icon: Layers, roles: ['editor'] },
  { name: 'doubts', title: 'Doubts', icon: MessagesSquare, roles: ['student', 'mentor', 'editor'] },
  { name: 'profile', title: 'Profile', icon: UserRound, roles: ['student', 'mentor', 'editor'] },
];
