import AlmanacScreen from '../../fish/almanac/AlmanacScreen';
import ConditionsScreen from './ConditionsScreen';

/** Both screens take the optional parameter `area`: `{ name, lat, lon }`. */
export const conditionsRoutes = {
  pages: { Almanac: AlmanacScreen, Conditions: ConditionsScreen },
  modals: {},
};
