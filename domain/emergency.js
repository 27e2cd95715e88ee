import { formatSpokenCoordinates } from './coordinates';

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

/**
 * Returns the lines of a VHF distress call and message, in the standard order. Text in square
 * brackets is for the speaker to fill in.
 * @param {{ coordinates?: object | null, vesselName?: string | null, isManOverboard?: boolean }} details
 * @returns {string[]}
 */
export function buildMaydayScript({ coordinates, vesselName, isManOverboard = false }) {
  const name = vesselName || '[boat name]';
  const positionText = coordinates
    ? formatSpokenCoordinates(coordinates)
    : '[read it from your plotter, or give a distance and direction from a landmark]';
  return [
    'MAYDAY, MAYDAY, MAYDAY',
    `This is ${name}, ${name}, ${name}, [call sign or registration]`,
    `MAYDAY ${name}`,
    `My position is ${positionText}`,
    isManOverboard ? 'We have a person overboard' : 'We are [sinking, on fire, or what is wrong]',
    'We need immediate assistance',
    'There are [number] people on board',
    'OVER',
  ];
}
