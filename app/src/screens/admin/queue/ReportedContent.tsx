import type { ReportTarget } from '@drehpunkt/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModeratedContent } from '../../../api/moderation';
import { TextButton } from '../../../components/controls/TextButton';
import { Banner } from '../../../components/display/Banner';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { InlineQueryStates } from '../../../components/states/InlineQueryStates';
import { AuthorRow } from '../AuthorRow';
import { ContentPreview } from '../ContentPreview';
import { createContentPrompt, type PromptProps } from '../prompts';
import { SignedPhotoButton } from '../SignedPhotoButton';

export function ReportedContent({ target, openPrompt }: PromptProps & { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const query = useModeratedContent(target);
  const photo = query.data?.photos[0];
  const photoLabel = t('contributions.targets.photo');

  return (
    <InlineQueryStates query={query} skeletonHeight={140}>
      {(content) =>
        content ? (
          <Column gap="xs">
            <Divider />
            <AuthorRow target={target} author={content.author} openPrompt={openPrompt} />
            {target.kind === 'photo' && photo ? (
              <SignedPhotoButton photo={photo} label={photoLabel} />
            ) : (
              <ContentPreview content={content} />
            )}
            {target.kind === 'user' && photo && (
              <TextButton
                label={t('admin.queue.hideAvatar')}
                color="danger"
                onPress={() =>
                  openPrompt(createContentPrompt('hide', { kind: 'photo', photoId: photo.id }, photoLabel))
                }
              />
            )}
            {content.isHidden && <Banner icon={EyeOff} message={t('admin.queue.alreadyHidden')} />}
          </Column>
        ) : (
          <Banner icon={Info} message={t('admin.queue.contentDeleted')} />
        )
      }
    </InlineQueryStates>
  );
}
