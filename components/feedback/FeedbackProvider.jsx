import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/AppContext';
import { FeedbackContext } from '../../context/FeedbackContext';
import { describeError } from '../../domain/errors';
import Dialog from './Dialog';
import { OverlayCountContext } from './Overlay';
import Toast from './Toast';
import { ToastClearanceContext } from './useToastClearance';

const TOAST_DURATION_MS = 2500;

/** Hosts sheets, dialogs and toasts above its children, and provides `useFeedback`. */
export default function FeedbackProvider({ children }) {
  const { haptics } = usePlatform();
  const [dialogs, setDialogs] = useState([]);
  const [toast, setToast] = useState(null);
  const [overlayCount, setOverlayCount] = useState(0);
  const addToOverlayCount = useCallback((step) => setOverlayCount((count) => count + step), []);
  const [toastClearance, setToastClearance] = useState(0);
  const addToToastClearance = useCallback((step) => setToastClearance((sum) => sum + step), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const feedback = useMemo(() => {
    const confirm = (props) =>
      new Promise((resolve) => setDialogs((queue) => [...queue, { props, resolve }]));
    return {
      confirm,
      showError: (title, error) =>
        confirm({ title, message: describeError(error), confirmLabel: 'OK', cancelLabel: null }),
      showSuccess(message) {
        haptics.notifySuccess();
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message });
      },
    };
  }, [haptics]);

  const [dialog] = dialogs;
  function answerDialog(isConfirmed) {
    setDialogs((queue) => queue.filter((queued) => queued !== dialog));
    dialog.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayCountContext value={addToOverlayCount}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
            <ToastClearanceContext value={addToToastClearance}>{children}</ToastClearanceContext>
            <PortalHost name="root" />
          </View>
          {dialog && <Dialog {...dialog.props} onAnswer={answerDialog} />}
          <PortalHost name="overlays" />
          {toast && <Toast message={toast.message} clearance={toastClearance} />}
        </PortalProvider>
      </OverlayCountContext>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
