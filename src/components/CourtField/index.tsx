import MapPin from 'lucide-react-native/icons/map-pin';
import {useState, type ReactElement} from 'react';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {NamePicker} from 'components/NamePicker';
import {Sheet} from 'components/Sheet';
import {useListCourtsQuery} from 'data/redux/courts/queries';
import {createCourt} from 'data/redux/courts/thunks';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

type CourtFieldProps = {
  courtId: string | null;
  onChange(courtId: string | null): void;
};

/** Shows the chosen court and opens the sheet that picks or adds one. */
export function CourtField({courtId, onChange}: CourtFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {data: courts = []} = useListCourtsQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const court = courts.find(({id}) => id === courtId);

  function pickCourt(pickedId: string | null): void {
    setIsPickerOpen(false);
    onChange(pickedId);
  }

  return (
    <Card padding="rows">
      <ListRow
        icon={MapPin}
        title={court?.name ?? translate('match.picker.courtTitle')}
        subtitle={court?.coordinates ? translate('courts.pinned') : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title={translate('match.picker.courtTitle')}
          onClose={() => setIsPickerOpen(false)}>
          <NamePicker
            items={courts}
            renderLeading={() => (
              <Icon icon={MapPin} color={colors.textSecondary} />
            )}
            onPick={pickCourt}
            onCreate={name =>
              runCommand(async () =>
                pickCourt((await dispatch(createCourt(name))).id),
              )
            }
            clearAction={
              court && {
                label: translate('match.picker.clearCourt'),
                onPress: () => pickCourt(null),
              }
            }
          />
        </Sheet>
      )}
    </Card>
  );
}
