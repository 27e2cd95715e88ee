/** What the user calls each maintenance record type, as in "Add Fill-up". */
export const RECORD_NOUNS = {
  vessel: 'Vessel',
  trip: 'Trip',
  fuelEntry: 'Fill-up',
  serviceEntry: 'Service',
  reminder: 'Due Date',
};
