import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/display/Icon';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { FormIntro } from '../FormIntro';

interface OptionalSectionProps {
  topic: 'hours' | 'facts';
  icon: LucideIcon;
  isInitiallyOpen: boolean;
  children: ReactNode;
}

/** A row that expands to `children`. It does not collapse again, so that nothing is submitted unseen. */
export function OptionalSection({ topic, icon, isInitiallyOpen, children }: OptionalSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const title = t(`contributions.issues.${topic}`);

  if (isOpen) {
    return (
      <>
        <FormIntro title={title} message={t(`contributions.hints.${topic}`)} />
        {children}
      </>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t('contributions.optional')}
        trailing={<Icon icon={Plus} color="accentText" />}
        onPress={() => setIsOpen(true)}
      />
    </ListCard>
  );
}
