import type { NewsPost } from '@drehpunkt/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnPosts } from '../../../api/owner';
import { Button } from '../../../components/controls/Button';
import { type SheetVisibility, useFormSheet } from '../../../components/forms/useFormSheet';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { NextPageFooter } from '../../../components/states/NextPageFooter';
import { QueryStates } from '../../../components/states/QueryStates';
import { CardSkeletons } from '../../../components/states/Skeleton';
import type { OwnedShopProps } from '../OwnerGuard';
import type { PostKind } from './PostCard';

const EMPTY_ARTWORK = {
  offers: { artwork: 'box', icon: TagIcon },
  news: { artwork: 'durum', icon: Megaphone },
} as const;

interface PostListScreenProps<Post> extends OwnedShopProps {
  kind: PostKind;
  CardComponent: ComponentType<{ post: Post }>;
  SheetComponent: ComponentType<SheetVisibility & { shopId: string }>;
}

export function PostListScreen<Post extends NewsPost>({
  kind,
  shop,
  ownerId,
  header,
  CardComponent,
  SheetComponent,
}: PostListScreenProps<Post>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnPosts<Post>(kind, shop.id, ownerId);
  const sheet = useFormSheet();

  const emptyState = (
    <EmptyState {...EMPTY_ARTWORK[kind]} title={t(`owner.${kind}.emptyTitle`)} message={t(`owner.${kind}.hint`)} />
  );
  return (
    <Screen
      header={header}
      footer={
        !query.isLoadingError && <Button label={t(`owner.${kind}.create`)} icon={Plus} onPress={sheet.openSheet} />
      }
      onRefresh={query.refetch}
    >
      <QueryStates query={query} skeleton={<CardSkeletons />} emptyState={emptyState}>
        {(posts) => posts.map((post) => <CardComponent key={post.id} post={post} />)}
      </QueryStates>
      <NextPageFooter query={query} />
      <SheetComponent key={sheet.openCount} {...sheet.visibility} shopId={shop.id} />
    </Screen>
  );
}
