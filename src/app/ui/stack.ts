import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/shared/navigation/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
