import type { NewsPost } from '@drehpunkt/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/display/Banner';
import { UserText } from '../../../components/display/UserText';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { SPACING } from '../../../theme';
import { confirmDeletion } from '../confirmDeletion';
import { useOwnerMutation } from '../useOwnerMutation';

const DELETE_CALLABLES = { offers: 'deleteOffer', news: 'deleteNewsPost' } as const;

export type PostKind = keyof typeof DELETE_CALLABLES;

interface PostCardProps {
  kind: PostKind;
  post: NewsPost;
  /** Shown above the post's body. */
  heading?: ReactNode;
  caption: string;
}

export function PostCard({ kind, post, heading, caption }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const { shopId, id: postId } = post;
  const deletion = useOwnerMutation(DELETE_CALLABLES[kind], shopId, t(`owner.${kind}.deleted`));

  async function deletePost(): Promise<void> {
    if (await confirmDeletion(t(`owner.${kind}.deleteTitle`))) await deletion.sendRequest({ shopId, postId });
  }

  return (
    <Card gap="sm" style={styles.card}>
      {heading}
      {post.body ? <UserText>{post.body}</UserText> : null}
      {post.status === 'hidden' && (
        <Banner tone="danger" icon={EyeOff} title={t('owner.hidden')} message={post.hiddenReason ?? ''} />
      )}
      <ErrorBanner error={deletion.error} />
      <Row gap="sm" justify="space-between">
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <Button
          label={t('common.actions.delete')}
          variant="plain"
          isCompact
          isLoading={deletion.isPending}
          onPress={deletePost}
          style={styles.deleteButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  deleteButton: { paddingHorizontal: 0 },
});
