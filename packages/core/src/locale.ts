import { z } from 'zod';

export const LOCALES = ['en', 'pt'] as const;
export type Locale = (typeof LOCALES)[number];

export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', pt: 'pt-BR' };

export const localizedSchema = z.record(z.enum(LOCALES), z.string());
export type Localized<T = string> = Record<Locale, T>;
