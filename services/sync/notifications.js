import { getRetryDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps the notification WebSocket open, and calls `onNotification` when a sync is due.
 * @returns {() => void} Closes the socket.
 */
export function subscribeToNotifications({ serverUrl, WebSocket }, getToken, onNotification) {
  let socket;
  let timeoutId;
  let failureCount = 0;

  function openSocket() {
    socket = new WebSocket(
      `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/notifications`,
    );
    socket.onopen = () => socket.send(getToken());
    socket.onmessage = () => {
      failureCount = 0;
      onNotification();
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      // Only the API's own 401 ends a session, so a sync has to confirm it.
      if (code === UNAUTHORIZED_CLOSE_CODE) onNotification();
      failureCount += 1;
      timeoutId = setTimeout(openSocket, getRetryDelayMs(failureCount));
    };
  }

  openSocket();
  return () => {
    clearTimeout(timeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
