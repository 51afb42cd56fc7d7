import { LANGUAGE_TAGS, LOCALES, type Locale, type Localized } from '@horti/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { plainStore } from './storage';

const STORAGE_KEY = 'locale';

const i18n = createInstance();
i18n.on('languageChanged', () => {
  if (Platform.OS === 'web') document.documentElement.lang = LANGUAGE_TAGS[currentLocale()];
});
void i18n.init({
  lng: startingLocale(),
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});

type Catalogue = Record<string, Localized>;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholders<Rest> : never;
type Needs<C extends Catalogue, Key> = Placeholders<C[(Key | `${Key & string}_other`) & keyof C][Locale]>;

type Translate<C extends Catalogue> = <Key extends WithoutPlural<keyof C & string>>(
  key: Key,
  ...values: [Needs<C, Key>] extends [never] ? [] : [Record<Needs<C, Key>, string | number>]
) => string;

/**
 * Registers a feature's words and returns the hook that reads them. A missing language, an unknown key or a
 * placeholder without a value is a type error. Plurals are pairs of keys that end in `_one` and `_other`.
 */
export function defineMessages<const C extends Catalogue>(namespace: string, catalogue: C): () => Translate<C> {
  for (const locale of LOCALES) {
    const texts = Object.entries(catalogue).map(([key, text]) => [key, text[locale]]);
    i18n.addResourceBundle(locale, namespace, Object.fromEntries(texts));
  }
  return function useMessages() {
    return useTranslation(namespace, { i18n, useSuspense: false }).t as unknown as Translate<C>;
  };
}

export function currentLocale(): Locale {
  return i18n.language === 'en' ? 'en' : 'pt';
}

export function useLocale(): Locale {
  useTranslation(undefined, { i18n, useSuspense: false });
  return currentLocale();
}

export function setLocale(locale: Locale): void {
  plainStore.set(STORAGE_KEY, locale);
  void i18n.changeLanguage(locale);
}

function startingLocale(): Locale {
  const wishes = [plainStore.get(STORAGE_KEY), ...getLocales().map(({ languageCode }) => languageCode)];
  return wishes.find((wish): wish is Locale => LOCALES.some((locale) => locale === wish)) ?? 'en';
}
