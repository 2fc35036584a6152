import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that removes the calling route only, even when an incoming share has opened above it. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const stackState = navigation.getState();
    if (!stackState?.routes.some(({ key }) => key === route.key)) return;
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: stackState.key });
  };
}
