import { actionErrors, actionStrings } from './actions';
import { authErrors, authStrings } from './auth';
import { campaignErrors, campaignStrings } from './campaigns';
import { commonErrors, commonStrings } from './common';
import { eventErrors, eventStrings } from './events';
import { feedErrors, feedStrings } from './feed';
import { formStrings } from './forms';
import { leadStrings } from './lead';
import { materialStrings } from './materials';
import { organizerStrings } from './organizer';
import { planningErrors, planningStrings } from './planning';
import { profileStrings } from './profile';

export const en = {
  ...actionStrings,
  ...authStrings,
  ...campaignStrings,
  ...commonStrings,
  ...eventStrings,
  ...feedStrings,
  ...formStrings,
  ...leadStrings,
  ...materialStrings,
  ...organizerStrings,
  ...planningStrings,
  ...profileStrings,
  /** Keyed by the server's error code. */
  errors: {
    ...actionErrors,
    ...authErrors,
    ...campaignErrors,
    ...commonErrors,
    ...eventErrors,
    ...feedErrors,
    ...planningErrors,
  },
} as const;
