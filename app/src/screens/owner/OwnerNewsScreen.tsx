import type { NewsPost } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import type { StackScreenProps } from '../../routes';
import { OwnerGuard } from './OwnerGuard';
import { NewsSheet } from './posts/NewsSheet';
import { PostCard } from './posts/PostCard';
import { PostListScreen } from './posts/PostListScreen';

export function OwnerNewsScreen({ route }: StackScreenProps<'OwnerNews'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerGuard title={t('owner.news.title')} shopId={route.params.shopId}>
      {(props) => <PostListScreen {...props} kind="news" CardComponent={NewsCard} SheetComponent={NewsSheet} />}
    </OwnerGuard>
  );
}

function NewsCard({ post }: { post: NewsPost }): ReactNode {
  return <PostCard kind="news" post={post} caption={useFormatters().formatDate(post.createdAtMs, 'date')} />;
}
