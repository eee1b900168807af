import type {AppThunk} from 'data/redux/types';
import {resolveLocale, setLocale, type LanguagePreference} from 'i18n';

import {changeSettings} from './slice';

export function changeLanguage(language: LanguagePreference): AppThunk<void> {
  return (dispatch, _getState, {services}) => {
    setLocale(resolveLocale(language, services.locale.getLanguageTags()));
    dispatch(changeSettings({language}));
  };
}
