import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {NameField} from 'scenes/crew/parts/NameField';
import {PhotoField} from 'scenes/crew/parts/PhotoField';
import {PrivacyNote} from 'scenes/crew/parts/PrivacyNote';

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
      <PhotoField
        crewName={viewModel.name}
        photo={viewModel.photo}
        onChange={viewModel.setPhoto}
      />
      <NameField
        label={translate('crews.form.name')}
        placeholder={translate('crews.form.namePlaceholder')}
        value={viewModel.name}
        onChangeText={viewModel.setName}
        hasSubmitted={entry.hasSubmitted}
      />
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
