import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the screen in the window's title and in the history. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
}
