import {useState} from 'react';

import {changeSettings, type Settings} from 'data/redux/settings/slice';
import {MY_PLAYER_ID} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useUnits} from 'hooks/useUnits';
import type {Units} from 'i18n';
import {useStackNavigation, type Routes} from 'scenes/navigation/routes';

export type SettingsViewModel = {
  myName: string | null;
  settings: Settings;
  units: Units;
  isNameSheetOpen: boolean;
  setIsNameSheetOpen(isOpen: boolean): void;
  changeSettings(changes: Partial<Settings>): void;
  openLegalPage(page: Routes['Legal']['page']): void;
};

export function useSettingsViewModel(): SettingsViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  return {
    myName: usePlayerNames().findName(MY_PLAYER_ID),
    settings: useAppSelector(state => state.settings),
    units: useUnits(),
    isNameSheetOpen,
    setIsNameSheetOpen,
    changeSettings: changes => dispatch(changeSettings(changes)),
    openLegalPage: page => navigation.navigate('Legal', {page}),
  };
}
