import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useGoBack } from './goBack';

/** Android's back button. It never leaves the app, since a board should stay up. */
export function useBackButton(): void {
  const goBack = useGoBack();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [goBack]);
}
