import BoatHomeScreen from '../boat/BoatHomeScreen';
import { conditionsRoutes } from '../boat/conditions/routes';
import { maintenanceRoutes } from '../boat/maintenance/routes';
import { rampRoutes } from '../boat/ramps/routes';
import { browserRoutes } from '../browser/routes';
import { emergencyRoutes } from '../emergency/routes';
import { insightRoutes } from '../fish/insights/routes';
import { fishRoutes } from '../fish/routes';
import FishHomeScreen from '../fish/FishHomeScreen';
import { knotRoutes } from '../fish/knots/routes';
import { speciesRoutes } from '../fish/species/routes';
import { zoneRoutes } from '../fish/zones/routes';
import MapScreen from '../map/MapScreen';
import { mapRoutes } from '../map/routes';
import { markRoutes } from '../marks/routes';
import { accountRoutes } from '../more/account/routes';
import MoreHomeScreen from '../more/MoreHomeScreen';
import { moreRoutes } from '../more/routes';
import { transferRoutes } from '../more/transfer/routes';
import NavHomeScreen from '../nav/NavHomeScreen';
import { navRoutes } from '../nav/routes';

const ROUTE_GROUPS = [
  fishRoutes,
  insightRoutes,
  conditionsRoutes,
  knotRoutes,
  speciesRoutes,
  zoneRoutes,
  rampRoutes,
  maintenanceRoutes,
  browserRoutes,
  navRoutes,
  mapRoutes,
  markRoutes,
  emergencyRoutes,
  moreRoutes,
  accountRoutes,
  transferRoutes,
];

/** The bottom tabs, in order. A tab's home screen is the route `<name>Home`. */
export const TABS = [
  { name: 'Fish', icon: 'fish', HomeScreen: FishHomeScreen },
  { name: 'Boat', icon: 'boat', HomeScreen: BoatHomeScreen },
  { name: 'Nav', icon: 'compass', HomeScreen: NavHomeScreen },
  { name: 'Map', icon: 'map', HomeScreen: MapScreen },
  { name: 'More', icon: 'ellipsis-horizontal-circle', HomeScreen: MoreHomeScreen },
];

/** Screens that keep the tab bar. Every tab has them all, so any screen can lead to any other. */
export const PAGES = Object.assign({}, ...ROUTE_GROUPS.map((group) => group.pages));

/** Screens that cover the tabs, such as forms. */
export const MODALS = Object.assign({}, ...ROUTE_GROUPS.map((group) => group.modals));
