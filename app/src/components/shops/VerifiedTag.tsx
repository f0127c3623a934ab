import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../display/Tag';

export function VerifiedTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="success" icon={BadgeCheck} label={t('common.shop.verified')} />;
}
