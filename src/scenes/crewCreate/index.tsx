import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {NameField} from 'scenes/crew/parts/NameField';
import {PrivacyNote} from 'scenes/crew/parts/PrivacyNote';
import {ProfileFields} from 'scenes/crew/parts/ProfileFields';

import {useCrewCreateViewModel} from './useCrewCreateViewModel';

export default function CrewCreate(): ReactElement {
  const viewModel = useCrewCreateViewModel();
  const {entry} = viewModel;
  return (
    <Screen
      title={translate('crews.list.create')}
      footer={
        <Button
          label={translate('crews.form.create')}
          className="flex-1"
          isBusy={entry.isBusy}
          onPress={viewModel.submitForm}
        />
      }>
      <ProfileFields form={viewModel} hasSubmitted={entry.hasSubmitted} />
      <NameField
        label={translate('crews.form.myName')}
        value={entry.memberName}
        onChangeText={entry.setMemberName}
        hasSubmitted={entry.hasSubmitted}
      />
      <PrivacyNote />
    </Screen>
  );
}
