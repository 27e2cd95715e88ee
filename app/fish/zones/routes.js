import GreenZonesScreen from './GreenZonesScreen';

export const zoneRoutes = { pages: { GreenZones: GreenZonesScreen }, modals: {} };
