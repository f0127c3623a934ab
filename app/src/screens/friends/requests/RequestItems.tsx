import type { FriendRequest } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../catalog/useNow';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { formatHandle } from '../../../i18n/textFormat';
import { SPACING } from '../../../theme';
import { UserMenu } from '../UserMenu';
import { UserRow } from '../UserRow';
import { RequestActionButton } from './RequestButtons';

export function IncomingRequestCard({ request }: { request: FriendRequest }): ReactNode {
  const age = useFormatters().formatAge(request.createdAtMs, useNow());
  const menu = <UserMenu userId={request.requesterId} name={formatHandle(request.requester.handle)} />;
  return (
    <Card style={styles.card}>
      <UserRow user={request.requester} subtitle={age} menu={menu} />
      <Row gap="sm" align="stretch" isWrapping style={styles.buttons}>
        <RequestActionButton action="decline" request={request} style={styles.button} />
        <RequestActionButton action="accept" request={request} style={styles.button} />
      </Row>
    </Card>
  );
}

export function OutgoingRequestRow({ request }: { request: FriendRequest }): ReactNode {
  const age = useFormatters().formatAge(request.createdAtMs, useNow());
  return (
    <UserRow
      user={request.addressee}
      subtitle={age}
      button={<RequestActionButton action="cancel" request={request} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  buttons: { paddingBottom: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
