import {useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListCourtSummariesQuery} from 'data/redux/courts/queries';
import {pinCourt, removeCourtPin, renameCourt} from 'data/redux/courts/thunks';
import type {CourtSummary} from 'features/courts';
import {findByName} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {useRouteParams} from 'scenes/navigation/routes';

type CourtSheet = 'rename' | 'removePin' | null;

export type CourtViewModel = {
  /** The data is null for an unknown court. */
  courtQuery: Query<CourtSummary | null>;
  sheet: CourtSheet;
  isLocating: boolean;
  /** Why the last attempt to pin the court failed. */
  locationFailure: 'denied' | 'unavailable' | null;
  setSheet(sheet: CourtSheet): void;
  findRenameError(name: string): string | null;
  saveName(name: string): void;
  pinAtLocation(): void;
  confirmPinRemoval(): void;
  openSettings(): void;
};

export function useCourtViewModel(): CourtViewModel {
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const {courtId} = useRouteParams<'Court'>();
  const editCommand = useCommand();
  const locateCommand = useCommand();
  const {data: courts, isError, refetch} = useListCourtSummariesQuery();
  const [sheet, setSheet] = useState<CourtSheet>(null);
  const [locationFailure, setLocationFailure] =
    useState<CourtViewModel['locationFailure']>(null);
  const court = courts && (courts.find(({id}) => id === courtId) ?? null);

  return {
    courtQuery: {data: court, isError, refetch},
    sheet,
    isLocating: locateCommand.isRunning,
    locationFailure,
    setSheet,
    findRenameError(name) {
      const otherCourts = (courts ?? []).filter(({id}) => id !== courtId);
      const existing = findByName(otherCourts, name);
      return existing
        ? translate('courts.court.nameTaken', {name: existing.name})
        : null;
    },
    saveName: name =>
      editCommand.runCommand(async () => {
        await dispatch(renameCourt(courtId, name));
        setSheet(null);
      }),
    pinAtLocation: () =>
      locateCommand.runCommand(async () => {
        const status = await dispatch(pinCourt(courtId, {canPrompt: true}));
        setLocationFailure(status === 'located' ? null : status);
      }),
    confirmPinRemoval: () =>
      editCommand.runCommand(async () => {
        await dispatch(removeCourtPin(courtId));
        setSheet(null);
      }),
    openSettings: links.openAppSettings,
  };
}
