import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {GradientFill} from 'components/GradientFill';
import {Icon} from 'components/Icon';
import type {Crew} from 'features/crews';
import {getInitial} from 'features/players';
import {gradients} from 'theme/tokens';

import {useCrewPhoto} from './useCrewPhoto';

type EmblemProps = {name: string | null; uri?: string | null; size: number};

/** A photo, or the name's initial on the action gradient. */
export function Emblem({name, uri, size}: EmblemProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-accent"
      style={{width: size, height: size, borderRadius: size * 0.28}}>
      <GradientFill colors={gradients.hero} />
      {name ? (
        <FixedText size={size * 0.46}>{getInitial(name)}</FixedText>
      ) : (
        <Icon icon={UsersRound} size={size * 0.44} />
      )}
      {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export function CrewEmblem({
  crew,
  size,
}: {
  crew: Crew;
  size: number;
}): ReactElement {
  const {uri} = useCrewPhoto(crew.photo);
  return <Emblem name={crew.name} uri={uri} size={size} />;
}
