import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Holds a function that adds to the height that a toast keeps clear. */
export const ToastClearanceContext = createContext(() => {});

/**
 * Keeps toasts above the controls at the foot of the screen, while the screen is focused.
 * @param {number} height From the bottom of the window to the top of the controls; 0 for none.
 */
export function useToastClearance(height) {
  const addToClearance = useContext(ToastClearanceContext);
  const wholeHeight = Math.round(height);
  useFocusEffect(
    useCallback(() => {
      // Added and subtracted, so that the order of one screen's blur and another's focus is irrelevant.
      addToClearance(wholeHeight);
      return () => addToClearance(-wholeHeight);
    }, [addToClearance, wholeHeight]),
  );
}
