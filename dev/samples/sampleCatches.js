import { getMoon } from '../../domain/moon';
import { addCalendarDays, getLocalDate, parseLocalTime } from '../../domain/time';
import { createRandom, createSampleId } from './random';

const TIME_ZONE = 'Australia/Brisbane';

// Invented sample spots, on the water in and around Moreton Bay.
const REEF = { lat: -27.352, lon: 153.281, bottom: 'reef' };
const LEDGE = { lat: -27.468, lon: 153.345, bottom: 'drop-off' };
const BANKS = { lat: -27.425, lon: 153.355, bottom: 'sand' };
const RIVER_MOUTH = { lat: -27.345, lon: 153.195, bottom: 'mud' };
const OFFSHORE = { lat: -27.02, lon: 153.52, bottom: 'reef' };

const PLASTIC = ['lure', 'White', 'soft plastic', 'Slow hop on the drift'];
const VIBE = ['lure', 'Gold', 'vibe', 'Lift and drop'];
const SLUG = ['lure', 'Chrome', 'metal slug', 'Fast retrieve'];
const PILCHARD = ['bait', '', 'pilchard', 'Floatlining'];
const WORM = ['bait', '', 'bloodworm', 'Running sinker'];
const CLOUSER = ['fly', 'Chartreuse', 'Clouser', 'Short strips'];

// `condition` is the weight in kilograms of a fish one metre long.
const SPECIES = [
  ['snapper', 'Snapper', 36, 66, 15, [REEF, LEDGE], [PLASTIC, PLASTIC, PILCHARD], 6],
  ['sand-whiting', 'Sand whiting', 24, 38, 9.5, [BANKS], [WORM], 3],
  ['yellowfin-bream', 'Yellowfin bream', 25, 39, 20, [RIVER_MOUTH, REEF], [VIBE, WORM], 3],
  ['dusky-flathead', 'Dusky flathead', 40, 74, 7, [BANKS, RIVER_MOUTH], [PLASTIC, CLOUSER], 3],
  ['tailor', 'Tailor', 35, 52, 11, [LEDGE], [SLUG, PILCHARD], 2],
  ['spanish-mackerel', 'Spanish mackerel', 90, 128, 6.8, [OFFSHORE], [SLUG, PILCHARD], 1],
].flatMap(([id, name, minCm, maxCm, condition, spots, methods, frequency]) =>
  Array(frequency).fill({ id, name, minCm, maxCm, condition, spots, methods }),
);

const HOURS = ['04', '05', '05', '05', '06', '06', '07', '09', '11', '15', '17', '17', '18'];
const TIDE_STATES = ['rising', 'rising', 'rising', 'high', 'falling', 'low'];
const NOTES = ['Bait showing on the sounder.', 'Glassy until the sea breeze came in.', '', '', ''];

/** Returns `count` sample catches, spread over the `dayCount` days before `now`. */
export function createSampleCatches({
  count = 96,
  dayCount = 330,
  seed = 2027,
  now = new Date(),
} = {}) {
  const random = createRandom(seed);
  const today = getLocalDate(now, TIME_ZONE);
  return Array.from({ length: count }, (_, index) => {
    const species = random.pickItem(SPECIES);
    const spot = random.pickItem(species.spots);
    const [methodType, methodColour, methodDetail, technique] = random.pickItem(species.methods);
    const date = addCalendarDays(today, -1 - Math.floor((index * dayCount) / count));
    const clockTime = `${random.pickItem(HOURS)}:${Math.floor(random.getBetween(10, 60))}`;
    const caughtAt = parseLocalTime(date, clockTime, TIME_ZONE);
    const lengthCm = Math.round(random.getBetween(species.minCm, species.maxCm));
    return {
      id: createSampleId(1, index),
      speciesId: species.id,
      speciesName: species.name,
      caughtAt: caughtAt.toISOString(),
      timeZone: TIME_ZONE,
      weightKg: Math.round(species.condition * (lengthCm / 100) ** 3 * 10) / 10,
      lengthCm,
      released: random.getFraction() < 0.45,
      methodType,
      methodColour,
      methodDetail,
      technique,
      bottom: spot.bottom,
      lat: spot.lat + random.getBetween(-0.004, 0.004),
      lon: spot.lon + random.getBetween(-0.004, 0.004),
      tideState: random.pickItem(TIDE_STATES),
      ...getMoon(caughtAt),
      notes: `Sample catch. ${random.pickItem(NOTES)}`.trim(),
    };
  });
}
