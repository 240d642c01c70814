import { ALIGN_STATES } from './alignStates';
import { OBSTRUCTION_STATES } from './obstructionStates';
import { EXPORT_STATES, MENU_STATES } from './otherStates';
import { PLANNER_STATES } from './plannerStates';
import { SITE_STATES, type States } from './siteStates';

/** How to reach every screen and state. The screenshots and the accessibility tests share it. */
export const ALL_STATES: States = {
  ...SITE_STATES,
  ...PLANNER_STATES,
  ...OBSTRUCTION_STATES,
  ...ALIGN_STATES,
  ...EXPORT_STATES,
  ...MENU_STATES,
};

/** Long enough for a sheet, dialog or toast to finish entering. */
export const ANIMATION_SETTLE_MS = 700;
