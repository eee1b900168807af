import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {ActivityIndicator, Image, Pressable, StyleSheet} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {CrewPhoto} from 'features/crews';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';
import {colors} from 'theme/tokens';

import {useCrewPhoto} from './useCrewPhoto';

/** A photo outside this range is cropped in the feed, and whole when opened. */
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

type PostPhotoProps = {photo: CrewPhoto; aspectRatio: number; label: string};

export function PostPhoto({
  photo,
  aspectRatio,
  label,
}: PostPhotoProps): ReactElement {
  const navigation = useStackNavigation();
  const {uri, hasFailed, retry} = useCrewPhoto(photo);
  return (
    <Pressable
      role="button"
      aria-label={hasFailed ? translate('crews.photo.loadFailed') : label}
      onPress={
        hasFailed
          ? retry
          : () => navigation.navigate('CrewPhoto', {photo, title: label})
      }
      className="w-full max-w-96 items-center justify-center gap-2 overflow-hidden rounded-lg border border-cardBorder bg-card active:opacity-70"
      style={{
        aspectRatio: Math.min(
          MAX_ASPECT_RATIO,
          Math.max(MIN_ASPECT_RATIO, aspectRatio),
        ),
      }}>
      {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
      {!uri && !hasFailed && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      {hasFailed && (
        <>
          <Icon icon={ImageOff} color={colors.textSecondary} size={26} />
          <Text variant="caption" tone="secondary" className="px-3 text-center">
            {translate('crews.photo.loadFailed')}
          </Text>
        </>
      )}
    </Pressable>
  );
}
