import type { HttpClient } from './client';
import type { Schemas } from './types';

export type LegalTexts = Schemas['LegalTexts'];
export type LegalDocument = Schemas['LegalDocument'];
export type LegalSlug = Schemas['LegalSlug'];

export async function getLegalTexts(http: HttpClient): Promise<LegalTexts> {
  return (await http.get('/legal/texts')).data;
}
