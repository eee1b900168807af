import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Sheet} from 'components/Sheet';
import {listActiveMembers, type Crew} from 'features/crews';
import {translate} from 'i18n';
import {formatMemberName} from 'i18n/crewText';

import {ChoiceRow} from './ChoiceRow';
import type {LinkedPlayer} from './useShareViewModel';

type MemberPickerSheetProps = {
  crew: Crew;
  player: LinkedPlayer;
  onSelect(authorRef: string | null): void;
  onClose(): void;
};

export function MemberPickerSheet({
  crew,
  player,
  onSelect,
  onClose,
}: MemberPickerSheetProps): ReactElement {
  const title = translate('crews.share.linkTitle', {name: player.name});
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {listActiveMembers(crew).map(({authorRef}) => {
          const name = formatMemberName(crew, authorRef);
          return (
            <ChoiceRow
              key={authorRef}
              title={name}
              leading={<Avatar name={name} isMe={authorRef === crew.myRef} />}
              isSelected={authorRef === player.authorRef}
              onPress={() => onSelect(authorRef)}
            />
          );
        })}
        <ChoiceRow
          title={translate('crews.share.nobody')}
          isSelected={player.authorRef === null}
          onPress={() => onSelect(null)}
        />
      </View>
    </Sheet>
  );
}
