import {I18n} from 'i18n-js';

import {en} from './en';
import {es} from './es';
import type {Locale} from './language';

type PluralForms = {one: string; other: string};

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;
export type TranslationValues = Record<string, string | number>;

const i18n = new I18n({en, es});
let currentLanguageTag = 'en';

export function setLocale({language, languageTag}: Locale): void {
  i18n.locale = language;
  currentLanguageTag = languageTag;
}

export function getLanguageTag(): string {
  return currentLanguageTag;
}

// The library substitutes one placeholder after another, so a name such as "%{team}" would be expanded too.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name) => String(values[name]));

/** Fills `%{name}` placeholders from `values`. A `count` value selects the plural form. */
export function translate(
  key: TranslationKey,
  values?: TranslationValues,
): string {
  return i18n.t(key, values);
}
