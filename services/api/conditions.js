import { roundToForecastGrid } from '../../domain/forecast';
import { assertReplyField } from './errors';

const TIMEOUT_MS = 12_000;

/**
 * Fetches the conditions of the grid cell that holds `coordinates`. The exact position is not sent.
 * @returns {Promise<import('./schema').components['schemas']['ConditionsResponse']>}
 */
export async function fetchConditions(api, coordinates) {
  const response = await api.get('/conditions', {
    params: roundToForecastGrid(coordinates),
    timeout: TIMEOUT_MS,
  });
  assertReplyField(response, 'serverTime');
  return response.data;
}
