import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import type {CrewPreview} from 'data/redux/crews/membershipThunks';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import {Emblem} from 'scenes/crew/parts/CrewEmblem';
import {NameField} from 'scenes/crew/parts/NameField';
import {NoServerState} from 'scenes/crew/parts/NoServerState';
import {PrivacyNote} from 'scenes/crew/parts/PrivacyNote';
import {useRouteParams} from 'scenes/navigation/routes';
import {gradients} from 'theme/tokens';

import {useCrewJoinViewModel} from './useCrewJoinViewModel';

const SKELETON_HEIGHTS = [220];

function Invitation({preview}: {preview: CrewPreview}): ReactElement {
  return (
    <Card gradient={gradients.stage} padding="none">
      <View className="items-center gap-2 px-4 py-6">
        <Tag
          label={translate(
            preview.isMember
              ? 'crews.join.alreadyMember'
              : 'crews.join.invited',
          )}
        />
        <View className="py-2">
          <Emblem name={preview.name} size={88} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {preview.name}
        </Text>
        <Text variant="bodyStrong" tone="secondary">
          {translate('crews.memberCount', {count: preview.memberCount})}
        </Text>
      </View>
    </Card>
  );
}

function JoinForm(): ReactElement {
  const viewModel = useCrewJoinViewModel();
  const {entry, preview, isChecking} = viewModel;
  return (
    <Screen
      title={translate('crews.join.title')}
      footer={
        <Button
          label={viewModel.actionLabel}
          className="flex-1"
          isBusy={entry.isBusy || isChecking}
          onPress={viewModel.submitForm}
        />
      }>
      {preview ? (
        <Invitation preview={preview} />
      ) : (
        <>
          <TextField
            label={translate('crews.join.link')}
            placeholder={translate('crews.join.linkPlaceholder')}
            value={viewModel.text}
            onChangeText={viewModel.setText}
            error={viewModel.error}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            className="h-28"
          />
          <Text variant="caption" tone="secondary">
            {translate('crews.join.hint')}
          </Text>
        </>
      )}
      {isChecking && <Skeleton heights={SKELETON_HEIGHTS} />}
      {preview && !preview.isMember && (
        <NameField
          label={translate('crews.form.myName')}
          value={entry.memberName}
          onChangeText={entry.setMemberName}
          hasSubmitted={entry.hasSubmitted}
        />
      )}
      <PrivacyNote />
    </Screen>
  );
}

export default function CrewJoin(): ReactElement {
  const link = useRouteParams<'CrewJoin'>()?.link;
  return useServices().crewServer.url === null ? (
    <Screen title={translate('crews.join.title')}>
      <NoServerState />
    </Screen>
  ) : (
    <JoinForm key={link} />
  );
}
