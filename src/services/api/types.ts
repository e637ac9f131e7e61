import type { components } from './schema';

export type Schemas = components['schemas'];

/** The envelope that all generated page types share. */
export type Page<Item> = Omit<Schemas['Page_CampaignRead_'], 'items'> & { items: Item[] };
