import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabRoutes } from '@/hooks/use-app-navigation';

export const Tabs = createBottomTabNavigator<TabRoutes>();
