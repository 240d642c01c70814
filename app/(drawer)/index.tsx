import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { PageList } from '@/components/common/PageList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { RooftopIllustration } from '@/components/drawings/RooftopIllustration';
import { SiteCard } from '@/components/sites/SiteCard';
import { SitesHeader } from '@/components/sites/SitesHeader';
import { SHORT_DISCLAIMER } from '@/constants/messages';
import { useConfirmations } from '@/hooks/useConfirmations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useSiteState } from '@/hooks/useStoreState';
import { PAGE_PADDING } from '@/styles/layout';
import type { Site } from '@/types/site';
import { formatRelativeTime } from '@/utils/formatDates';
import { filterSites } from '@/utils/siteSearch';
import { attemptWrite } from '@/utils/toast';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const CLOCK_INTERVAL_MS = 60_000;

export default function SitesScreen(): ReactElement {
  const sites = useFocusedValue(useSiteState((state) => state.sites));
  const deleteSite = useSiteState((state) => state.deleteSite);
  const { openRoute } = useScreenNavigation();
  const { confirmSiteDeletion } = useConfirmations();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  const hasSearch = sites.length > MAX_COUNT_WITHOUT_SEARCH;
  const activeQuery = useDeferredValue(hasSearch ? query : '');
  const shownSites = useMemo(() => filterSites(sites, activeQuery), [sites, activeQuery]);

  const openSite = useStableCallback((site: Site) => openRoute(`/sites/${site.id}`));
  const requestDeletion = useStableCallback((site: Site) =>
    confirmSiteDeletion(site, () =>
      attemptWrite(() => deleteSite(site.id), 'Could not delete the site'),
    ),
  );

  function openNewSite(): void {
    setQuery('');
    openRoute('/sites/new');
  }

  const renderCard = useCallback(
    ({ item: site }: { item: Site }) => (
      <SiteCard
        site={site}
        editedText={formatRelativeTime(new Date(site.updatedAt), now)}
        onPress={openSite}
        onDelete={requestDeletion}
      />
    ),
    [now, openSite, requestDeletion],
  );

  const emptyState =
    sites.length === 0 ? (
      <EmptyState
        illustration={<RooftopIllustration />}
        title="No sites yet"
        message="Add the place where the dish will go, and see which satellites clear its skyline."
        action={{ label: 'New site', icon: 'add', onPress: openNewSite }}
      />
    ) : (
      <EmptyState
        icon="search"
        title="No matching site"
        message="Try another part of its name or note."
      />
    );

  return (
    <Screen header={<SitesHeader onNewSite={sites.length > 0 ? openNewSite : undefined} />}>
      {hasSearch && (
        <View style={styles.search}>
          <SearchField label="Search sites" value={query} onChangeText={setQuery} />
        </View>
      )}
      <PageList
        data={shownSites}

        scrollResetKey={activeQuery}
        keyExtractor={(site) => site.id}
        renderItem={renderCard}
        ListEmptyComponent={emptyState}
      />
      <Caption isCentered style={[styles.disclaimer, { marginBottom: insets.bottom }]}>
        {SHORT_DISCLAIMER}
      </Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_PADDING, paddingVertical: 6 },
  disclaimer: { paddingHorizontal: 24, paddingVertical: 8 },
});
