import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

import {
  LockedStyleContext,
  useWindowLayout,
  type NavigationStyle,
} from '../libs/hooks/useWindowLayout';

const SetLockedStyleContext = createContext<
  ((style: NavigationStyle | null) => void) | null
>(null);

/**
 * Defers a change between one and two panes while an overlay in `children` is open. The change
 * remounts the overlay's owner, which would close the overlay and discard its input.
 */
export function LayoutLock({ children }: PropsWithChildren) {
  const [lockedStyle, setLockedStyle] = useState<NavigationStyle | null>(null);
  return (
    <SetLockedStyleContext value={setLockedStyle}>
      <LockedStyleContext value={lockedStyle}>{children}</LockedStyleContext>
    </SetLockedStyleContext>
  );
}

/** Holds the enclosing `LayoutLock`, if there is one, while `isLocked` is true. */
export function useLayoutLock(isLocked: boolean) {
  const setLockedStyle = useContext(SetLockedStyleContext);
  const { navigationStyle } = useWindowLayout();
  useEffect(() => {
    if (!isLocked || !setLockedStyle) {
      return undefined;
    }
    setLockedStyle(navigationStyle);
    return () => setLockedStyle(null);
  }, [isLocked, navigationStyle, setLockedStyle]);
}
