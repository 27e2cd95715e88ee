// The weather stand-in of `npm run dev`.
import ports from '../ports';
import { createWeatherServer } from './weatherServer';

createWeatherServer().listen(ports.weather, '127.0.0.1', () => {
  console.log(`Sample weather at http://127.0.0.1:${ports.weather}`);
});
