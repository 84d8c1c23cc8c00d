import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Navigator } from '../../types';

export const useNavigator = () => useNavigation<Navigator>();

/** Removes the route below the current one, so that back navigation skips it. */
export function removePreviousRoute(navigation: Pick<Navigator, 'dispatch'>) {
  navigation.dispatch((state) => {
    const routes = state.routes.filter((_route, index) => index !== state.index - 1);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
