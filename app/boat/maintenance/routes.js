import DueDatesScreen from './DueDatesScreen';
import FuelEntryFormScreen from './forms/FuelEntryFormScreen';
import ReminderFormScreen from './forms/ReminderFormScreen';
import ServiceEntryFormScreen from './forms/ServiceEntryFormScreen';
import TripFormScreen from './forms/TripFormScreen';
import VesselFormScreen from './forms/VesselFormScreen';
import MaintenanceScreen from './MaintenanceScreen';
import PremixScreen from './PremixScreen';
import TripDetailScreen from './TripDetailScreen';
import YearlyTotalsScreen from './YearlyTotalsScreen';

export const maintenanceRoutes = {
  pages: {
    DueDates: DueDatesScreen,
    Maintenance: MaintenanceScreen,
    Premix: PremixScreen,
    TripDetail: TripDetailScreen,
    YearlyTotals: YearlyTotalsScreen,
  },
  modals: {
    FuelEntryForm: FuelEntryFormScreen,
    ReminderForm: ReminderFormScreen,
    ServiceEntryForm: ServiceEntryFormScreen,
    TripForm: TripFormScreen,
    VesselForm: VesselFormScreen,
  },
};
