export const maintenanceRoutes = {
  pages: {
    DueDates: () => require('./DueDatesScreen').default,
    Maintenance: () => require('./MaintenanceScreen').default,
    Premix: () => require('./PremixScreen').default,
    TripDetail: () => require('./TripDetailScreen').default,
    YearlyTotals: () => require('./YearlyTotalsScreen').default,
  },
  modals: {
    FuelEntryForm: () => require('./forms/FuelEntryFormScreen').default,
    ReminderForm: () => require('./forms/ReminderFormScreen').default,
    ServiceEntryForm: () => require('./forms/ServiceEntryFormScreen').default,
    TripForm: () => require('./forms/TripFormScreen').default,
    VesselForm: () => require('./forms/VesselFormScreen').default,
  },
};
