import SpeciesNotice from './SpeciesNotice';

const WARNING_KINDS = {
  venomous: { title: 'Venomous', tone: 'danger', icon: 'warning-outline' },
  ciguatera: { title: 'Ciguatera risk', tone: 'warning', icon: 'restaurant-outline' },
  handling: { title: 'Handle with care', tone: 'warning', icon: 'hand-left-outline' },
};

/** One entry of a species' `warnings`. */
export default function WarningNotice({ warning }) {
  return <SpeciesNotice {...WARNING_KINDS[warning.kind]} text={warning.text} />;
}
