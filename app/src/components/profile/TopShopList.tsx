import type { TopShop } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { getArtworkCategory } from '../artwork/artworkCategory';
import { Thumbnail } from '../artwork/Thumbnail';
import { AppText } from '../display/AppText';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';

export function TopShopList({ shops }: { shops: TopShop[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListCard>
      {shops.map(({ shopId, name, city, visitCount }) => (
        <ListRow
          key={shopId}
          title={name}
          subtitle={city}
          leading={<Thumbnail category={getArtworkCategory(shopId)} size={44} />}
          trailing={
            <AppText variant="caption" color="textMuted">
              {t('profile.visitCount', { count: visitCount })}
            </AppText>
          }
          onPress={() => navigation.navigate('ShopDetail', { shopId })}
        />
      ))}
    </ListCard>
  );
}
