import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {MissingRecord} from 'components/MissingRecord';
import {NameSheet} from 'components/NameSheet';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

import {CourtDetails} from './CourtDetails';
import {useCourtViewModel} from './useCourtViewModel';

export default function Court(): ReactElement {
  const viewModel = useCourtViewModel();
  const {courtQuery, sheet} = viewModel;
  const closeSheet = (): void => viewModel.setSheet(null);
  return (
    <Screen
      title={translate('courts.court.title')}
      isScrollable={!courtQuery.data}>
      <QueryContent query={courtQuery} skeletonHeights={[148, 44, 123]}>
        {court =>
          court ? (
            <CourtDetails court={court} viewModel={viewModel} />
          ) : (
            <MissingRecord
              icon={MapPinOff}
              title={translate('courts.court.missing.title')}
              message={translate('courts.court.missing.message')}
            />
          )
        }
      </QueryContent>
      {sheet === 'rename' && (
        <NameSheet
          title={translate('courts.court.name')}
          initialName={courtQuery.data?.name}
          findError={viewModel.findRenameError}
          onSubmit={viewModel.saveName}
          onClose={closeSheet}
        />
      )}
      {sheet === 'removePin' && (
        <ConfirmSheet
          title={translate('courts.court.removePinTitle')}
          message={translate('courts.court.removePinMessage')}
          confirmLabel={translate('courts.court.removePin')}
          onConfirm={viewModel.confirmPinRemoval}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
