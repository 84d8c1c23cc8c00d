import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { useNavigator } from './useNavigator';

/** Asks before the user leaves a screen that holds work. Call what it returns to leave without being asked. */
export function useLeaveGuard(holdsWork: boolean, mayLeave?: () => Promise<boolean>) {
  const navigation = useNavigator();
  const { confirm } = useDialogs();
  const isFocused = useIsFocused();
  const isLifted = useRef(false);
  const askToDiscard = () =>
    confirm({
      title: 'Discard your entries?',
      message: 'What you entered here has not been saved.',
      yes: 'Discard',
      no: 'Keep Editing',
      isDestructive: true,
    });

  usePreventRemove(holdsWork && isFocused, async ({ data }) => {
    if (isLifted.current || (await (mayLeave ?? askToDiscard)())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLifted.current = true;
  }, []);
}
