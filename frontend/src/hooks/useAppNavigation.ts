import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AppRoutes } from '../navigation/routes';

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<AppRoutes>>();
}

export function useRouteParams<Name extends keyof AppRoutes>(): AppRoutes[Name] {
  return useRoute<RouteProp<AppRoutes, Name>>().params as AppRoutes[Name];
}
