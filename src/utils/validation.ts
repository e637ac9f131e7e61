import * as z from 'zod/mini';
import { t } from '../i18n';
import { countCharacters } from './text';

/** A trimmed string whose length is counted as the server counts it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodMiniString<string> {
  const tooShortMessage =
    minLength > 1 ? t('validation.tooShort', { count: minLength }) : t('validation.required');
  return z.string().check(
    z.trim(),
    z.refine(text => countCharacters(text) >= minLength, tooShortMessage),
    z.refine(
      text => countCharacters(text) <= maxLength,
      t('validation.tooLong', { count: maxLength }),
    ),
  );
}

export const titleSchema = createTextSchema(1, 120);
export const longTextSchema = createTextSchema(1, 20_000);
