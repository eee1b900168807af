import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {translate} from 'i18n';

export type MenuAction = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Asked before `onPress` is called. */
  confirmation?: {title: string; message: string; label: string};
  onPress?(): Promise<void> | void;
};

type MenuSheetProps = {
  title: string;
  /** False entries are left out. */
  actions: (MenuAction | false)[];
  isBusy?: boolean;
  footer?: ReactNode;
  onClose(): void;
  /** Shown above the actions. */
  children?: ReactNode;
};

/** A confirmation replaces the sheet's content, because iOS cannot present a sheet while another closes. */
export function MenuSheet({
  title,
  actions,
  isBusy,
  footer,
  onClose,
  children,
}: MenuSheetProps): ReactElement {
  const [selected, setSelected] = useState<MenuAction | null>(null);

  if (selected?.confirmation) {
    return (
      <Sheet
        title={selected.confirmation.title}
        onClose={onClose}
        footer={
          <>
            <Button
              label={selected.confirmation.label}
              isBusy={isBusy}
              onPress={async () => {
                await selected.onPress?.();
                setSelected(null);
              }}
            />
            <Button
              label={translate('common.cancel')}
              variant="secondary"
              onPress={() => setSelected(null)}
            />
          </>
        }>
        <Text tone="secondary">{selected.confirmation.message}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <View>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.title}
                icon={action.icon}
                title={action.title}
                subtitle={action.subtitle}
                isDestructive={action.isDestructive}
                trailing={null}
                onPress={
                  action.confirmation
                    ? () => setSelected(action)
                    : action.onPress
                }
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
