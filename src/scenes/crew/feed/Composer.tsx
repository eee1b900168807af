import Crown from 'lucide-react-native/icons/crown';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Swords from 'lucide-react-native/icons/swords';
import X from 'lucide-react-native/icons/x';
import {useMemo, type ReactElement} from 'react';
import {Image, TextInput, View} from 'react-native';

import {ErrorText} from 'components/ErrorText';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {formatPhotoUri, type PreparedPhoto} from 'features/crews';
import {translate} from 'i18n';
import {colors, radii} from 'theme/tokens';

import {MenuSheet} from '../parts/MenuSheet';
import {useComposerViewModel} from './useComposerViewModel';

function Attachment({
  photo,
  onRemove,
}: {
  photo: PreparedPhoto;
  onRemove(): void;
}): ReactElement {
  const source = useMemo(() => ({uri: formatPhotoUri(photo)}), [photo]);
  return (
    <View className="flex-row items-center gap-3">
      <Image
        aria-hidden
        source={source}
        style={{width: 56, height: 56, borderRadius: radii.md}}
      />
      <Text variant="caption" tone="secondary" className="flex-1">
        {translate('crews.photo.attached')}
      </Text>
      <IconButton
        icon={X}
        label={translate('crews.photo.remove')}
        onPress={onRemove}
      />
    </View>
  );
}

export function Composer({crewId}: {crewId: string}): ReactElement {
  const viewModel = useComposerViewModel(crewId);
  const {photo, excessLength} = viewModel;
  return (
    <View className="gap-2 border-t border-cardBorder px-4 pb-2 pt-2.5">
      {photo && <Attachment photo={photo} onRemove={viewModel.removePhoto} />}
      {excessLength > 0 && (
        <ErrorText
          text={translate('crews.composer.tooLong', {count: excessLength})}
        />
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon={Plus}
          label={translate('crews.composer.attach')}
          onPress={() => viewModel.setIsMenuOpen(true)}
        />
        <TextInput
          aria-label={translate('crews.composer.placeholder')}
          placeholder={translate('crews.composer.placeholder')}
          value={viewModel.text}
          onChangeText={viewModel.setText}
          multiline
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.teamA}
          maxFontSizeMultiplier={1.5}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-xl border border-controlBorder bg-card px-4 py-2.5 font-regular text-base text-text"
        />
        <IconButton
          icon={Send}
          variant="accent"
          label={translate('crews.composer.send')}
          isDisabled={!viewModel.canSend}
          onPress={viewModel.sendPost}
        />
      </View>
      {viewModel.isMenuOpen && (
        <MenuSheet
          title={translate('crews.composer.attach')}
          actions={[
            {
              icon: ImagePlus,
              title: translate('crews.photo.add'),
              onPress: viewModel.pickPhoto,
            },
            {
              icon: Swords,
              title: translate('crews.composer.match'),
              onPress: () => viewModel.pickResult('match'),
            },
            {
              icon: Crown,
              title: translate('crews.composer.event'),
              onPress: () => viewModel.pickResult('event'),
            },
          ]}
          onClose={() => viewModel.setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}
