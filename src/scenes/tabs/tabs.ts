import type {LucideIcon} from 'lucide-react-native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';

import type {SceneDefinition} from 'scenes/navigation/sceneDefinitions';

export const TABS = ['home', 'history', 'crews', 'people', 'progress'] as const;

export type Tab = (typeof TABS)[number];

export const TAB_SCENES: Record<Tab, SceneDefinition & {icon: LucideIcon}> = {
  home: {icon: House, load: () => require('scenes/home')},
  history: {icon: History, load: () => require('scenes/history')},
  crews: {icon: MessagesSquare, load: () => require('scenes/crewList')},
  people: {icon: Users, load: () => require('scenes/people')},
  progress: {icon: TrendingUp, load: () => require('scenes/progress')},
};
