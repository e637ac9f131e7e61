import * as z from 'zod/mini';
import { t } from '../i18n';
import type { Point } from './geo';

const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.\s]\d{3})+)$/;
const DECIMAL_NUMBER = /^[+-]?\d+(\.\d+)?$/;
const MAX_COUNT = 100_000_000;

/** Coordinates as the user types them. */
export interface TypedPoint {
  lat: string;
  lng: string;
}

export const EMPTY_POINT: TypedPoint = { lat: '', lng: '' };

/** Accepts thousands separators. Returns NaN for anything but a whole number. */
export function parseCount(text: string): number {
  return WHOLE_NUMBER.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** Accepts a decimal comma and a typographic minus sign. */
function parseDegrees(text: string): number {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_NUMBER.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function parsePoint({ lat, lng }: TypedPoint): Point {
  return { lat: parseDegrees(lat), lng: parseDegrees(lng) };
}

export function isValidPoint({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function formatPoint({ lat, lng }: Point): TypedPoint {
  return { lat: lat.toFixed(6), lng: lng.toFixed(6) };
}

export function createCountSchema(max = MAX_COUNT): z.ZodMiniString<string> {
  return z
    .string()
    .check(
      z.refine(
        text => parseCount(text) >= 1 && parseCount(text) <= max,
        t('forms.invalidCount', { max }),
      ),
    );
}

export const pointSchema = z.object({ lat: z.string(), lng: z.string() }).check(
  z.refine(({ lat, lng }) => lat !== '' || lng !== '', t('place.missing')),
  z.refine(point => isValidPoint(parsePoint(point)), t('place.invalid')),
);
