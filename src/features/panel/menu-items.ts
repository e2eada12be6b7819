import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ThemeToneName } from '@/theme/theme';
import type { Panel } from './panel-context';

interface MenuItem {
  /** Both the route and the translation key. */
  name: 'catalog' | 'hours' | 'series' | 'notify' | 'members' | 'settings';
  icon: LucideIcon;
  tone: ThemeToneName;
  isPermitted: boolean;
}

/** The entries of the Business tab that the member may open. */
export function listMenuItems({ hasPermission, isOwner }: Panel): MenuItem[] {
  const items: MenuItem[] = [
    {
      name: 'catalog',
      icon: Tags,
      tone: 'green',
      isPermitted: hasPermission('catalog'),
    },
    {
      name: 'hours',
      icon: Clock,
      tone: 'blue',
      isPermitted: hasPermission('hours'),
    },
    {
      name: 'series',
      icon: Repeat,
      tone: 'violet',
      isPermitted: hasPermission('bookings'),
    },
    { name: 'members', icon: UserCog, tone: 'green', isPermitted: isOwner },
    {
      name: 'notify',
      icon: Megaphone,
      tone: 'amber',
      isPermitted: hasPermission('notify'),
    },
    { name: 'settings', icon: Settings, tone: 'neutral', isPermitted: isOwner },
  ];
  return items.filter((item) => item.isPermitted);
}
