import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';

type Action = {
  label: string;
  icon: LucideIcon;
  isBusy?: boolean;
  onPress(): void;
};

/** Secondary actions in a row that wraps. */
export function ActionChips({actions}: {actions: Action[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          size="small"
          className="grow"
        />
      ))}
    </View>
  );
}
