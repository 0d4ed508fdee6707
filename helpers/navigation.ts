import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import type {ScreenName, ScreenProps, ScreenRole} from '../typings/screens';
import {useDevice} from './device';

export const ScreenContext = createContext<{
  screenId: string;
  role: ScreenRole;
}>({screenId: '', role: 'root'});

export interface Navigator {
  role: ScreenRole;
  open<Name extends ScreenName>(name: Name, params: ScreenProps[Name]): void;
  /** Returns to the screen that opened this one. */
  close(): void;
  /** Closes the whole modal that this screen is in. */
  dismiss(): void;
  setTabsVisible(visible: boolean): void;
}

export const useNavigator = (): Navigator => {
  const {navigation} = useDevice();
  const {screenId, role} = useContext(ScreenContext);
  return useMemo(
    () => ({
      role,
      open: (name, params) => navigation.open(screenId, name, params),
      close: () =>
        role === 'pushed'
          ? navigation.pop(screenId)
          : navigation.dismiss(screenId),
      dismiss: () => navigation.dismiss(screenId),
      setTabsVisible: visible => navigation.setTabsVisible(screenId, visible),
    }),
    [navigation, screenId, role],
  );
};

/** True while this screen is the one showing and the app is in front. */
export const useOnShow = (): boolean => {
  const {navigation, system} = useDevice();
  const {screenId} = useContext(ScreenContext);
  const [visible, setVisible] = useState(false);
  const [inFront, setInFront] = useState(true);
  useEffect(
    () => navigation.watchVisible(screenId, setVisible),
    [navigation, screenId],
  );
  useEffect(() => system.watchForeground(setInFront), [system]);
  return visible && inFront;
};

/** Holds off iOS's swipe back from a pushed screen that has something to lose. */
export const useSwipeBack = (allowed: boolean): void => {
  const {navigation} = useDevice();
  const {screenId, role} = useContext(ScreenContext);
  useEffect(() => {
    if (role === 'pushed') {
      navigation.allowSwipeBack?.(screenId, allowed);
    }
  }, [navigation, screenId, role, allowed]);
};

/** Takes over Android's back button while this screen shows. Pass null to leave it alone. */
export const useBackButton = (onBack: (() => void) | null): void => {
  const {system} = useDevice();
  const showing = useOnShow();
  useEffect(() => {
    if (showing && onBack) {
      return system.watchBackButton(() => {
        onBack();
        return true;
      });
    }
  }, [system, showing, onBack]);
};
