import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Banner from '../../../components/Banner';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RegionSheet from '../../../components/RegionSheet';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useIsOnline, useRegionCode } from '../../../context/AppContext';
import { getRegionName } from '../../../domain/regions';
import { getRuleLinks } from '../../../domain/species';

const TOPICS = {
  limits: { title: 'Size and bag limits', icon: 'resize-outline' },
  closedSeasons: { title: 'Closed seasons', icon: 'calendar-outline' },
  spawning: { title: 'Spawning closures', icon: 'ban-outline' },
};

function RuleLinkRow({ link: { topic, url, isGeneral } }) {
  const navigation = useNavigation();
  const { title, icon } = TOPICS[topic];
  const leading = <Icon name={icon} color={url ? 'primary' : 'textMuted'} />;
  if (!url) return <ListRow leading={leading} title={title} subtitle="No link for this species" />;
  return (
    <ListRow
      role="link"
      leading={leading}
      title={title}
      subtitle={isGeneral ? 'Opens the general rules page' : null}
      trailing={<Icon name="open-outline" color="textMuted" size={20} />}
      onPress={() => navigation.navigate('WebPage', { url, title })}
    />
  );
}

function RegionLinks({ species, regionCode }) {
  const isOnline = useIsOnline();
  const links = getRuleLinks(species, regionCode);
  if (links.every((link) => !link.url)) {
    const regionName = getRegionName(regionCode);
    return (
      <Banner
        message={`No rule links for ${regionName}. Check with the local fisheries agency before you keep a fish.`}
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="No signal. These pages need a connection."
        />
      )}
      <RowGroup>
        {links.map((link) => (
          <RuleLinkRow key={link.topic} link={link} />
        ))}
      </RowGroup>
    </>
  );
}

/** Links to the fisheries agency's pages about a species, for the user's region. */
export default function RuleLinks({ species }) {
  const regionCode = useRegionCode();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  return (
    <>
      <SectionHeader
        title={regionCode ? `${getRegionName(regionCode)} rules` : 'Rules'}
        actionLabel={regionCode ? 'Change' : 'Choose region'}
        onAction={() => setIsChoosingRegion(true)}
      />
      {regionCode ? (
        <RegionLinks species={species} regionCode={regionCode} />
      ) : (
        <Banner message="Choose your region to see its limits and closures." />
      )}
      {isChoosingRegion && <RegionSheet onClose={() => setIsChoosingRegion(false)} />}
    </>
  );
}
