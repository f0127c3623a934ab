import type { Claim } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModeratedContent } from '../../../api/moderation';
import { Tag } from '../../../components/display/Tag';
import { UserText } from '../../../components/display/UserText';
import { InsetPanel } from '../../../components/layout/InsetPanel';
import { Row } from '../../../components/layout/Row';
import { InlineQueryStates } from '../../../components/states/InlineQueryStates';
import { SignedPhotoButton } from '../SignedPhotoButton';
import { QueueCard, type QueueCardProps } from './QueueCard';

export function ClaimCard(props: QueueCardProps<Claim & { kind: 'claim' }>): ReactNode {
  const { t } = useTranslation();
  const { proofPhotoId, role, phoneNote } = props.item;

  return (
    <QueueCard {...props} media={proofPhotoId !== null && <ClaimProof photoId={proofPhotoId} />}>
      <Row>
        <Tag tone="accent" label={t(`owner.roles.${role}`)} />
      </Row>
      <InsetPanel label={t('owner.claim.phoneNote')}>
        <UserText selectable>{phoneNote}</UserText>
      </InsetPanel>
    </QueueCard>
  );
}

function ClaimProof({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useModeratedContent({ kind: 'photo', photoId });

  return (
    <InlineQueryStates query={query} skeletonHeight={236}>
      {(content) =>
        content?.photos.map((photo) => (
          <SignedPhotoButton key={photo.id} photo={photo} label={t('owner.claim.proof')} />
        ))
      }
    </InlineQueryStates>
  );
}
