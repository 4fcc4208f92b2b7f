import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useCallback, useRef, useState } from 'react';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';

/** A wide window lower than this is a phone on its side; tablets and desktops have room for the page. */
const PHONE_SHORT_SIDE = 520;

/** Time to turn the phone upright after leaving full screen, before rotation counts again. */
const UPRIGHT_MS = 4000;

/** Browsers refuse a lock, and the chart then fills the window as it is. */
function lock(orientation: OrientationLock): void {
  lockAsync(orientation).catch(() => undefined);
}

/** Lets the calling screen rotate while it has the focus. It is full screen when sideways, or on request. */
export function useFullScreen(): [isFull: boolean, setFull: (full: boolean) => void] {
  const { width, height } = useWindowDimensions();
  const isSideways = width > height && height < PHONE_SHORT_SIDE;
  const [state, setState] = useState({ width, isFull: isSideways });
  // Only a new width is a rotation: the keyboard changes the height.
  if (state.width !== width) setState({ width, isFull: isSideways || (state.isFull && width > state.width) });
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  const setFull = useCallback((isFull: boolean) => {
    setState((before) => ({ ...before, isFull }));
    lock(isFull ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
    clearTimeout(release.current);
    if (!isFull) release.current = setTimeout(() => lock(OrientationLock.DEFAULT), UPRIGHT_MS);
  }, []);

  useFocusEffect(
    useCallback(() => {
      lock(OrientationLock.DEFAULT);
      return () => {
        clearTimeout(release.current);
        lock(OrientationLock.PORTRAIT_UP);
      };
    }, []),
  );

  useFocusEffect(
    useCallback(() => {
      if (!state.isFull || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setFull(false);
        return true;
      });
      return () => listener.remove();
    }, [state.isFull, setFull]),
  );

  return [state.isFull, setFull];
}
