import { router } from 'expo-router';

import { useConfirmations } from './useConfirmations';
import { useScreenNavigation } from './useScreenNavigation';
import { useShowDialog } from './useStoreState';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

import { useStores } from '@/context/StoresContext';
import { computeGroundDistanceM } from '@/geometry/groundDistance';
import type { Site, SiteDetails } from '@/types/site';
import { formatDistance, formatInteger } from '@/utils/formatNumbers';

interface SiteWrites {
  createSite: (details: SiteDetails) => void;
  updateSite: (site: Site, details: SiteDetails) => void;
  requestDeletion: (site: Site) => void;
}

/** Beyond this distance a site's outlines probably describe other surroundings. */
const MAX_UNQUESTIONED_MOVE_M = 100;
const SAVE_FAILURE_MESSAGE = 'Could not save the site';

function formatMove(distanceM: number): string {
  return distanceM < 10_000 ? `${formatInteger(distanceM)} m` : formatDistance(distanceM / 1000);
}

/** The writes that end a site form, with their questions and the navigation that follows. */
export function useSiteWrites(hasChanges: boolean): SiteWrites {
  const siteState = useStores().siteStore.getState();
  const saveAndLeave = useUnsavedChangesGuard(hasChanges);
  const showDialog = useShowDialog();
  const { confirmSiteDeletion } = useConfirmations();
  const { goBack } = useScreenNavigation();

  return {
    createSite: (details) =>
      saveAndLeave(
        () => siteState.createSite(details),
        SAVE_FAILURE_MESSAGE,
        (site) => router.replace(`/sites/${site.id}`),
      ),

    updateSite(site, details) {
      const saveSite = (clearsOutlines: boolean): void =>
        saveAndLeave(
          () => siteState.updateSite(site.id, details, { clearsOutlines }),
          SAVE_FAILURE_MESSAGE,
          goBack,
        );

      const distanceM = computeGroundDistanceM(site, details);
      if (site.outlines.length === 0 || distanceM <= MAX_UNQUESTIONED_MOVE_M) {
        saveSite(false);
        return;
      }
      showDialog({
        title: 'Does the obstruction still apply?',
        message: `This site has moved ${formatMove(distanceM)}. Its obstruction was drawn for the old position.`,
        actions: [
          { label: 'Keep obstruction', onPress: () => saveSite(false) },
          { label: 'Remove obstruction', isDestructive: true, onPress: () => saveSite(true) },
        ],
        dismissLabel: 'Keep editing',
      });
    },

    requestDeletion: (site) =>
      confirmSiteDeletion(site, () =>
        saveAndLeave(
          () => siteState.deleteSite(site.id),
          'Could not delete the site',
          () => router.dismissTo('/'),
        ),
      ),
  };
}
