import {
  getFocusedRouteNameFromRoute,
  useIsFocused,
  useRoute,
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../libs/hooks/useDependencies';
import { IntroductionScreen } from './IntroductionScreen';

/**
 * Shows the introduction instead of `children`, the tabs, until it is finished or skipped.
 * A link to any screen but the feed postpones it to the next launch.
 */
export function IntroductionGate({ children }: PropsWithChildren) {
  const { isCompleted, completeIntroduction } = useStore(
    useStores().introduction,
  );
  const tabName = getFocusedRouteNameFromRoute(useRoute()) ?? 'Feed';
  const isFeedFocused = useIsFocused() && tabName === 'Feed';
  const [isPostponed, setIsPostponed] = useState(!isFeedFocused);
  if (!isFeedFocused && !isPostponed) {
    setIsPostponed(true);
  }
  return isCompleted || isPostponed ? (
    children
  ) : (
    <IntroductionScreen onFinish={completeIntroduction} />
  );
}
