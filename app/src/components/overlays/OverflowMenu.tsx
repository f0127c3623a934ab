import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

export function OverflowMenu({ title, actions }: { title: string; actions: SheetAction[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        color="textMuted"
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} actions={actions} />
    </>
  );
}
