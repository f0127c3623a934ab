import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../layout/Row';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ stars, size = 16 }: { stars: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('common.stars', { stars })}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          icon={Star}
          size={size}
          color={value <= stars ? 'accent' : 'borderStrong'}
          isFilled={value <= stars}
        />
      ))}
    </Row>
  );
}
