import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useAppStore, usePlatform, useStores } from '../../context/AppContext';
import OfflineAreaList from './OfflineAreaList';

const MAP_OPTIONS = [
  {
    isGridMap: false,
    icon: 'earth-outline',
    title: 'Detailed map',
    subtitle:
      'From Mapbox, with satellite view. Mapbox sees which areas you view, but not your marks.',
  },
  {
    isGridMap: true,
    icon: 'grid-outline',
    title: 'Grid map',
    subtitle: 'Land outlines and your marks, drawn on this phone. Nothing is sent to Mapbox.',
  },
];

/** The choice between Mapbox and the grid map, and the areas saved for offline use. */
export default function MapSettingsScreen() {
  const { maps } = usePlatform();
  const { settings } = useStores();
  const prefersGridMap = useAppStore('settings', (state) => state.prefersGridMap);
  const hasMapbox = maps.offlineAreas !== null;

  return (
    <Screen title="Maps">
      {hasMapbox ? (
        <RowGroup>
          {MAP_OPTIONS.map(({ isGridMap, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              role="radio"
              aria-checked={isGridMap === prefersGridMap}
              trailing={
                isGridMap === prefersGridMap ? (
                  <Icon name="checkmark-circle" />
                ) : (
                  <Icon name="ellipse-outline" color="textMuted" />
                )
              }
              onPress={() => settings.setState({ prefersGridMap: isGridMap })}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="grid-outline"
          title="Tidemark uses the grid map"
          message="It is drawn on this phone and works with no signal. No map service sees which areas you view."
        />
      )}
      {hasMapbox && !prefersGridMap && <OfflineAreaList />}
      <AppText variant="caption" color="textMuted">
        Tidemark’s maps are not charts: they show no depths or hazards but your own marks. Land
        outlines are from GSHHG (Wessel and Smith, LGPL).
      </AppText>
    </Screen>
  );
}
