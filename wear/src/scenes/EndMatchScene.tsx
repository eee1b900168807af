import type {ReactElement} from 'react';

import {Chip} from '../components/Chip';
import {Label} from '../components/Label';
import {Page} from '../components/Page';
import {useBackButton, useWear} from '../useWear';

type EndMatchSceneProps = {
  /** False before the first rally. */
  canSave: boolean;
  onClose(): void;
};

export function EndMatchScene({
  canSave,
  onClose,
}: EndMatchSceneProps): ReactElement {
  const {controller, translate} = useWear();
  useBackButton(onClose);
  return (
    <Page>
      <Label role="heading" size={15} weight="black">
        {translate('wear.end.title')}
      </Label>
      <Chip label={translate('liveScore.end.keepPlaying')} onPress={onClose} />
      {canSave && (
        <Chip
          label={translate('wear.end.save')}
          variant="primary"
          onPress={controller.endMatch}
        />
      )}
      <Chip
        label={translate('liveScore.end.discard')}
        variant="danger"
        onPress={controller.discardMatch}
      />
    </Page>
  );
}
