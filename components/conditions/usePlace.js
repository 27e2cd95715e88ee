import { useForegroundEffect } from '../../context/useForegroundEffect';
import useArea from '../area/useArea';
import useLatestCoordinates from './useLatestCoordinates';

/**
 * `useArea` for a screen that stays open while the boat moves: "Here" is the latest fix, and a new
 * one is taken on return to the app and by `refreshPosition()`.
 */
export default function usePlace(initialArea) {
  const areaState = useArea({ initialArea });
  const position = useLatestCoordinates();
  const isHere = areaState.mode === 'nearMe';
  const refreshPosition = () => isHere && areaState.selectNearMe();
  useForegroundEffect(refreshPosition);
  return { ...areaState, position, center: isHere ? position : areaState.center, refreshPosition };
}
