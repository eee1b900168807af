import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import type {Crew} from 'features/crews';
import {translate} from 'i18n';
import {CrewLoader} from 'scenes/crew/parts/CrewLoader';
import {ProfileFields} from 'scenes/crew/parts/ProfileFields';
import {useRouteParams} from 'scenes/navigation/routes';

import {useCrewEditViewModel} from './useCrewEditViewModel';

function CrewEditForm({crew}: {crew: Crew}): ReactElement {
  const viewModel = useCrewEditViewModel(crew);
  return (
    <Screen
      title={translate('crews.form.editTitle')}
      footer={
        <Button
          label={translate('common.save')}
          className="flex-1"
          isBusy={viewModel.isBusy}
          onPress={viewModel.submitForm}
        />
      }>
      <ProfileFields form={viewModel} hasSubmitted />
    </Screen>
  );
}

export default function CrewEdit(): ReactElement {
  return (
    <CrewLoader crewId={useRouteParams<'CrewEdit'>().crewId}>
      {({crew}) => <CrewEditForm crew={crew} />}
    </CrewLoader>
  );
}
