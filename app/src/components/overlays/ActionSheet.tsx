import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from '../controls/TextButton';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Action {
  icon: LucideIcon;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
