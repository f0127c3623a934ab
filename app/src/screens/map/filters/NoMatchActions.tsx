import { listFilterRelaxations, type CatalogShop } from '@drehpunkt/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateShopFilter, useShopFilter } from '../../../catalog/filterStore';
import { useNow } from '../../../catalog/useNow';
import { Button } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Column';

interface NoMatchActionsProps {
  /** The shops of the area, none of which matches the filter. */
  shops: CatalogShop[];
  isCompact?: boolean;
}

export function NoMatchActions({ shops, isCompact }: NoMatchActionsProps): ReactNode {
  const { t } = useTranslation();
  const filter = useShopFilter();
  const now = useNow();
  const relaxations = useMemo(() => listFilterRelaxations(shops, filter, now), [shops, filter, now]);

  return (
    <Column gap="sm">
      {relaxations.map((relaxation, index) => (
        <Button
          key={relaxation.dropped}
          label={t('filters.relaxation', {
            action: t(`filters.drop.${relaxation.dropped}`),
            count: relaxation.shopCount,
          })}
          variant={index === 0 ? 'primary' : 'secondary'}
          isCompact={isCompact}
          onPress={() => updateShopFilter(relaxation.filter)}
        />
      ))}
    </Column>
  );
}
