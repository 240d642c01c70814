import { createStore, type StoreApi } from 'zustand';

import { replaceOutlines } from '@/database/outlineRepository';
import { replacePins } from '@/database/pinRepository';
import * as siteRepository from '@/database/siteRepository';
import { runTransaction } from '@/database/transaction';
import type { DatabaseConnection, Services } from '@/device/services';
import type { Dish, Site, SiteDetails } from '@/types/site';
import type { Outline } from '@/types/sky';

/** Every write throws if it fails, and then leaves the database and the store unchanged. */
export interface SiteState {
  /** Most recently updated first. */
  sites: Site[];
  createSite: (details: SiteDetails) => Site;
  updateSite: (siteId: string, details: SiteDetails, options?: { clearsOutlines: boolean }) => void;
  saveOutlines: (siteId: string, outlines: readonly Outline[]) => void;
  savePins: (siteId: string, slotIds: readonly string[]) => void;
  saveDish: (siteId: string, dish: Dish | null) => void;
  deleteSite: (siteId: string) => void;
  /** Mirrors a committed write that unpinned the slot from every site. */
  applySlotRemoval: (slotId: string) => void;
}

export function createSiteStore(
  database: DatabaseConnection,
  services: Services,
): StoreApi<SiteState> {
  return createStore<SiteState>((set, get) => {
    const getOtherSites = (siteId: string): Site[] =>
      get().sites.filter((site) => site.id !== siteId);

    /** Commits write together with a new updatedAt, then moves the site to the front. */
    function commitSite(siteId: string, write: (timestamp: string) => void): Site {
      const timestamp = services.getCurrentTime().toISOString();
      const site = runTransaction(database, () => {
        write(timestamp);
        siteRepository.updateSiteTimestamp(database, siteId, timestamp);
        return siteRepository.getSite(database, siteId);
      });
      set({ sites: [site, ...getOtherSites(siteId)] });
      return site;
    }

    return {
      sites: siteRepository.listSites(database),

      createSite(details) {
        const siteId = services.generateId();
        return commitSite(siteId, (timestamp) =>
          siteRepository.insertSite(database, siteId, details, timestamp),
        );
      },

      updateSite(siteId, details, options) {
        commitSite(siteId, () => {
          siteRepository.updateSiteDetails(database, siteId, details);
          if (options?.clearsOutlines) replaceOutlines(database, siteId, [], services.generateId);
        });
      },

      saveOutlines(siteId, outlines) {
        commitSite(siteId, () => replaceOutlines(database, siteId, outlines, services.generateId));
      },

      savePins(siteId, slotIds) {
        commitSite(siteId, () => replacePins(database, siteId, slotIds));
      },

      saveDish(siteId, dish) {
        commitSite(siteId, () => siteRepository.updateSiteDish(database, siteId, dish));
      },

      deleteSite(siteId) {
        siteRepository.deleteSite(database, siteId);
        set({ sites: getOtherSites(siteId) });
      },

      applySlotRemoval(slotId) {
        const sites = get().sites.map((site) =>
          site.pinnedSlotIds.includes(slotId)
            ? { ...site, pinnedSlotIds: site.pinnedSlotIds.filter((id) => id !== slotId) }
            : site,
        );
        set({ sites });
      },
    };
  });
}
