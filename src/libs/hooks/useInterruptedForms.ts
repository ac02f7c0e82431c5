import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useDependencies';
import { useUser } from './useSession';

export function useHasInterruptedForms(): boolean {
  return useStore(
    useStores().interruptedForms,
    ({ forms }) => forms.length > 0,
  );
}

/** Reopens a curator's interrupted forms at their next sign-in. Call it once, inside the navigator. */
export function useReopenInterruptedForms(): void {
  const navigation = useNavigation();
  const { interruptedForms } = useStores();
  const user = useUser();
  const curatorId = user?.role === 'curator' ? user.id : null;
  useEffect(() => {
    const routes = interruptedForms
      .getState()
      .forms.filter(form => form.userId === curatorId)
      .map(form => form.route);
    if (routes.length > 0) {
      navigation.navigate('Curator', {
        state: { routes: [{ name: 'CuratorHome' }, ...routes] },
      });
    }
  }, [curatorId, interruptedForms, navigation]);
}
