import type {ReactElement} from 'react';

import {colors} from 'theme/tokens';

import {Chip} from '../components/Chip';
import {Label} from '../components/Label';
import {Page} from '../components/Page';
import {useBackButton, useWear} from '../useWear';
import {listDraftOptions} from './draftOptions';

export function OptionsScene({onClose}: {onClose(): void}): ReactElement {
  const {controller, state, translate} = useWear();
  const {draft, settings} = state.session;
  useBackButton(onClose);
  return (
    <Page>
      <Label role="heading" color={colors.textSecondary}>
        {translate('wear.options.hint')}
      </Label>
      {listDraftOptions(translate, draft, settings).map(option => (
        <Chip
          key={option.name}
          caption={option.name}
          label={option.value}
          onPress={() => controller.changeDraft(option.nextDraft)}
        />
      ))}
      <Chip
        label={translate('wear.start')}
        variant="primary"
        onPress={controller.startMatch}
      />
      <Chip label={translate('wear.back')} onPress={onClose} />
    </Page>
  );
}
