import { formatSpokenCoordinates } from './coordinates';
import { formatFixAge } from './course';
import { formatClockTime } from './time';

// Mobile networks route 112 to the local emergency service in most countries.
const UNKNOWN_REGION_CONTACT = {
  id: 'unknown-region',
  category: 'emergency',
  label: 'Emergency',
  organisation: 'International emergency number for mobiles',
  phone: '112',
};
const MAIN_CATEGORIES = ['coast-guard', 'fisheries', 'environment'];

/**
 * Arranges one region's `contacts` for display: the emergency number; then coast guard, fisheries
 * and environment; then the rest. With no emergency number among them, 112 takes its position.
 */
export function groupEmergencyContacts(contacts) {
  const sortedContacts = [...contacts].sort((first, second) => first.order - second.order);
  const emergencyContact =
    sortedContacts.find(({ category }) => category === 'emergency') ?? UNKNOWN_REGION_CONTACT;
  const mainContacts = MAIN_CATEGORIES.flatMap((mainCategory) =>
    sortedContacts.filter(({ category }) => category === mainCategory),
  );
  const otherContacts = sortedContacts.filter(
    (contact) => contact !== emergencyContact && !mainContacts.includes(contact),
  );
  return { emergencyContact, mainContacts, otherContacts };
}

/** Returns the `tel:` URL for a `phone` number as it is displayed. */
export function getTelephoneUrl(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

function describePosition(position, staleAgeMs) {
  if (!position) {
    return 'My position is [read it from your plotter, or give a distance and direction from a landmark]';
  }
  const coordinatesText = formatSpokenCoordinates(position);
  return staleAgeMs === null
    ? `My position is ${coordinatesText}`
    : `My position ${formatFixAge(staleAgeMs)} ago was ${coordinatesText}`;
}

function describeDistress(course, timeZone) {
  if (!course?.manOverboard) return 'We are [sinking, on fire, or what is wrong]';
  if (!course.target) return 'We have a person overboard';
  const time = formatClockTime(course.manOverboard.reportedAt, timeZone);
  return `We have a person overboard, marked at ${time} near ${formatSpokenCoordinates(course.target)}`;
}

/**
 * Returns the lines of a VHF distress call and message, in the standard order. Text in square
 * brackets is for the speaker to fill in.
 * @param {object} details
 * @param {object | null} [details.position]
 * @param {number | null} [details.staleAgeMs] The age of `position`, if it is stale.
 * @param {string | null} [details.vesselName]
 * @param {import('./course').Course | null} [details.course] Supplies a man overboard's mark.
 * @param {string} [details.timeZone]
 * @returns {string[]}
 */
export function buildMaydayScript({ position, staleAgeMs = null, vesselName, course, timeZone }) {
  const name = vesselName || '[boat name]';
  return [
    'MAYDAY, MAYDAY, MAYDAY',
    `This is ${name}, ${name}, ${name}, [call sign or registration]`,
    `MAYDAY ${name}`,
    describePosition(position, staleAgeMs),
    describeDistress(course, timeZone),
    'We need immediate assistance',
    'There are [number] people on board',
    'We are a [length, colour and type of boat]',
    'OVER',
  ];
}
