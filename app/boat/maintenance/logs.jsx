import FuelEntryRow from './FuelEntryRow';
import ServiceEntryRow from './ServiceEntryRow';
import TripRow from './TripRow';

/** How Maintenance loads, draws and adds to each of a vessel's logs. */
export const LOGS = {
  fuel: {
    loadPage: (maintenance, vesselId, offset) => maintenance.getFuelPage(vesselId, offset),
    renderRow: (entry) => <FuelEntryRow entry={entry} />,
    formRoute: 'FuelEntryForm',
    addLabel: 'Add Fill-up',
    emptyState: {
      icon: 'water-outline',
      title: 'No fill-ups yet',
      message: 'Tap Add Fill-up each time you buy fuel to see what the boat burns and costs.',
    },
  },
  trips: {
    loadPage: (maintenance, vesselId, offset) => maintenance.getTripPage(vesselId, offset),
    renderRow: (trip) => <TripRow trip={trip} />,
    formRoute: 'TripForm',
    addLabel: 'Add Trip',
    emptyState: {
      icon: 'compass-outline',
      title: 'No trips yet',
      message: 'Add a trip with its engine hours or distance, then link its fill-ups.',
    },
  },
  service: {
    loadPage: (maintenance, vesselId, offset) => maintenance.getServicePage(vesselId, offset),
    renderRow: (entry) => <ServiceEntryRow entry={entry} />,
    formRoute: 'ServiceEntryForm',
    addLabel: 'Add Service',
    emptyState: {
      icon: 'construct-outline',
      title: 'No servicing yet',
      message: 'Tap Add Service to record the work done and what it cost.',
    },
  },
};
