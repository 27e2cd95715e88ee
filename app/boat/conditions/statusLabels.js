/** What a panel says in place of its data, by the status of `useConditions`. */
export const NO_DATA_LABELS = {
  loading: 'Loading…',
  offline: 'Offline – no data',
  failed: 'Not available',
  ready: 'Not available',
};
