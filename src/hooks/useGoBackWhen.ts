import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back after the render, by when the screen's `DiscardGuard` is off. */
export function useGoBackWhen(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
}
