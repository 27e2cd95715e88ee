import { conditionsRoutes } from '../boat/conditions/routes';
import { maintenanceRoutes } from '../boat/maintenance/routes';
import { rampRoutes } from '../boat/ramps/routes';
import { browserRoutes } from '../browser/routes';
import { emergencyRoutes } from '../emergency/routes';
import { insightRoutes } from '../fish/insights/routes';
import { fishRoutes } from '../fish/routes';
import { knotRoutes } from '../fish/knots/routes';
import { speciesRoutes } from '../fish/species/routes';
import { zoneRoutes } from '../fish/zones/routes';
import { mapRoutes } from '../map/routes';
import { markRoutes } from '../marks/routes';
import { accountRoutes } from '../more/account/routes';
import { moreRoutes } from '../more/routes';
import { transferRoutes } from '../more/transfer/routes';
import { navRoutes } from '../nav/routes';

// Each route is a function that returns its screen, so that the screen's modules load on its first
// visit and not at launch.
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
  { name: 'Fish', icon: 'fish', loadHomeScreen: () => require('../fish/FishHomeScreen').default },
  { name: 'Boat', icon: 'boat', loadHomeScreen: () => require('../boat/BoatHomeScreen').default },
  { name: 'Nav', icon: 'compass', loadHomeScreen: () => require('../nav/NavHomeScreen').default },
  { name: 'Map', icon: 'map', loadHomeScreen: () => require('../map/MapScreen').default },
  {
    name: 'More',
    icon: 'ellipsis-horizontal-circle',
    loadHomeScreen: () => require('../more/MoreHomeScreen').default,
  },
];

/** Screens that keep the tab bar. Every tab has them all, so any screen can lead to any other. */
export const PAGES = Object.assign({}, ...ROUTE_GROUPS.map((group) => group.pages));

/** Screens that cover the tabs, such as forms. */
export const MODALS = Object.assign({}, ...ROUTE_GROUPS.map((group) => group.modals));
