import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {splitWebLinks} from 'features/crews';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';

export function PostText({text}: {text: string}): ReactElement {
  const {links} = useServices();
  const {runCommand} = useCommand();
  return (
    <Text selectable>
      {splitWebLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            tone="teamA"
            className="underline"
            onPress={() =>
              runCommand(
                () => links.openUrl(part.text),
                'crews.feed.linkFailed',
              )
            }>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
