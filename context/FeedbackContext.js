import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * @returns {{
 *   confirm: (dialog: { title: string, message?: string, confirmLabel: string,
 *     cancelLabel?: string | null, isDestructive?: boolean }) => Promise<boolean>,
 *   showSuccess: (message: string) => void,
 *   showError: (title: string, error: unknown) => Promise<boolean>,
 * }} `cancelLabel: null` gives a dialog with one button. `showSuccess` is a toast and a haptic tick.
 */
export const useFeedback = () => useContext(FeedbackContext);
