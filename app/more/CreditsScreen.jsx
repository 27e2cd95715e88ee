import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';

const CREDITS = [
  {
    icon: 'water-outline',
    title: 'Tides',
    subtitle:
      'The Neaps tide database, from TICON-4 (Hart-Davis, Dettmering and Seitz, 2025), with changes. Queensland sea levels from Maritime Safety Queensland. All CC BY 4.0.',
  },
  { icon: 'partly-sunny-outline', title: 'Weather and waves', subtitle: 'Open-Meteo, CC BY 4.0.' },
  {
    icon: 'map-outline',
    title: 'Maps',
    subtitle:
      '© Mapbox, © OpenStreetMap contributors. Land outlines from GSHHG (Wessel and Smith), LGPL.',
  },
  {
    icon: 'leaf-outline',
    title: 'Zones and boat ramps',
    subtitle: 'Each zone and ramp names the agency or project that its data came from.',
  },
  {
    icon: 'moon-outline',
    title: 'Sun, moon and compass',
    subtitle: 'Worked out on this phone with SunCalc and the World Magnetic Model.',
  },
  {
    icon: 'brush-outline',
    title: 'Drawings and icons',
    subtitle: 'Species and knot drawings by Tidemark. Icons by Ionicons, MIT licence.',
  },
];

/** The sources of the app's data, with their licences. */
export default function CreditsScreen() {
  return (
    <Screen title="Credits">
      <RowGroup>
        {CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </RowGroup>
    </Screen>
  );
}
