import { useForegroundEffect } from '../../context/useForegroundEffect';
import { useCurrentPosition } from '../../context/usePosition';
import MessageCard from '../MessageCard';
import useLatestCoordinates from './useLatestCoordinates';

/**
 * Renders `children(coordinates)` for the phone's latest position, or else a summary card that
 * says why there is none. It never asks for the permission by itself.
 * @param {string} subject What the position is needed for, such as 'wind, waves and tide'.
 * @param {() => void} onPress Opens the screen that can get a position or choose a place.
 */
export default function PositionGate({ title, icon, subject, onPress, children }) {
  const { status, refresh } = useCurrentPosition({ shouldPrompt: false });
  useForegroundEffect(refresh);
  const coordinates = useLatestCoordinates();
  if (coordinates) return children(coordinates);

  const messages = {
    locating: 'Finding you…',
    unavailable: `No GPS fix yet. Choose a place to see ${subject}.`,
  };
  const message = messages[status] ?? `Allow location or choose a place to see ${subject}.`;
  return (
    <MessageCard
      icon={icon}
      title={title}
      message={message}
      isLoading={status === 'locating'}
      onPress={onPress}
    />
  );
}
