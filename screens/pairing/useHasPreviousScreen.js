import { useNavigationState } from '@react-navigation/native';

/** Returns false at first run, and after a change of couple has closed the screens below Pairing. */
export function useHasPreviousScreen() {
  return useNavigationState((state) => state.routes[0].name !== 'Pairing');
}
