import { roundToForecastGrid } from '../../domain/forecast';

const TIMEOUT_MS = 12_000;

/**
 * Fetches the conditions of the grid cell that holds `coordinates`. The exact position is not sent.
 * @returns {Promise<import('./schema').components['schemas']['ConditionsResponse']>}
 */
export async function fetchConditions(api, coordinates) {
  const { data } = await api.get('/conditions', {
    params: roundToForecastGrid(coordinates),
    timeout: TIMEOUT_MS,
  });
  // A captive portal answers 200 with its own page.
  if (typeof data?.serverTime !== 'string') {
    throw new Error('Response of GET /conditions has no serverTime');
  }
  return data;
}
