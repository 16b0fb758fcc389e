import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '@/hooks/use-app-navigation';

export const Stack = createNativeStackNavigator<Routes>();
