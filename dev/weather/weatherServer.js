import { createServer } from 'node:http';

import { createSampleReply } from './sampleWeather';

const PATHS = ['/v1/forecast', '/v1/marine'];

function createReply(requestUrl) {
  const { pathname, searchParams } = new URL(requestUrl, 'http://localhost');
  if (!PATHS.includes(pathname)) return [404, { error: true, reason: `Unknown path ${pathname}` }];
  const lat = Number.parseFloat(searchParams.get('latitude'));
  const lon = Number.parseFloat(searchParams.get('longitude'));
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    return [400, { error: true, reason: `Invalid latitude ${lat} or longitude ${lon}` }];
  }
  return [200, createSampleReply(searchParams)];
}

/** Creates an HTTP server, not yet listening, that answers Open-Meteo's API with sample weather. */
export function createWeatherServer() {
  return createServer((request, response) => {
    const [statusCode, body] = createReply(request.url);
    response.writeHead(statusCode, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
}
