import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';

/** The error of an input. On a phone, `role="alert"` alone announces nothing. */
export function ErrorText({text}: {text: string}): ReactElement {
  useAnnouncement(text);
  return (
    <Text role="alert" variant="captionStrong" tone="teamB">
      {text}
    </Text>
  );
}
