import type { ModeratedContent } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stars } from '../../components/display/Stars';
import { UserText } from '../../components/display/UserText';
import { Column } from '../../components/layout/Column';
import { InsetPanel } from '../../components/layout/InsetPanel';
import { Row } from '../../components/layout/Row';
import { SignedPhotoButton } from './SignedPhotoButton';

/** Renders nothing for content without text, stars or photos, such as a shop. */
export function ContentPreview({ content }: { content: ModeratedContent }): ReactNode {
  const { t } = useTranslation();
  const { title, text, stars, photos } = content;
  if (!title && !text && stars === null && photos.length === 0) return null;

  return (
    <InsetPanel>
      <Column gap="sm">
        {title ? <UserText variant="bodyStrong">{title}</UserText> : null}
        {stars !== null && <Stars stars={stars} />}
        {text ? <UserText>{text}</UserText> : null}
        {photos.length > 0 && (
          <Row gap="sm" isWrapping>
            {photos.map((photo, index) => (
              <SignedPhotoButton
                key={photo.id}
                photo={photo}
                label={t('photos.position', { position: index + 1, total: photos.length })}
                isThumbnail
              />
            ))}
          </Row>
        )}
      </Column>
    </InsetPanel>
  );
}
