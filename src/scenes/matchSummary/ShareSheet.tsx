import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';

import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';

type ShareSheetProps = {
  onShareText(): void;
  onShareToCrew(): void;
  onClose(): void;
};

export function ShareSheet({
  onShareText,
  onShareToCrew,
  onClose,
}: ShareSheetProps): ReactElement {
  return (
    <Sheet title={translate('insights.share.title')} onClose={onClose}>
      <ListRow
        icon={MessageSquareText}
        title={translate('insights.share.text')}
        subtitle={translate('insights.share.textHint')}
        onPress={onShareText}
      />
      <ListRow
        icon={MessagesSquare}
        title={translate('insights.share.crew')}
        subtitle={translate('insights.share.crewHint')}
        onPress={onShareToCrew}
      />
    </Sheet>
  );
}
