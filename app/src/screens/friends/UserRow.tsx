import type { UserSummary } from '@drehpunkt/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Column } from '../../components/layout/Column';
import { RowSubtitle } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { formatHandle } from '../../i18n/textFormat';
import { SIZES, SPACING } from '../../theme';

interface UserRowProps {
  user: UserSummary;
  subtitle?: string;
  /** Moves below the handle when the two do not fit side by side. */
  button?: ReactNode;
  menu?: ReactNode;
  onPress?: () => void;
}

/** A handle has no space to wrap at, so it keeps to one line and shrinks if that is too short. */
export function UserRow({ user, subtitle, button, menu, onPress }: UserRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      <Column style={styles.firstLine}>
        <Avatar name={user.handle} photoId={user.avatarPhotoId} />
      </Column>
      <Row gap="sm" justify="space-between" isWrapping isFlexible>
        <Column style={[styles.firstLine, styles.text]}>
          <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {formatHandle(user.handle)}
          </AppText>
          <RowSubtitle text={subtitle} />
        </Column>
        {button}
      </Row>
      {menu ? <Column style={styles.menu}>{menu}</Column> : null}
      {onPress && <Icon icon={ChevronRight} color="textMuted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  firstLine: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: SIZES.touchTarget },
  // The menu's touch target is wider than its icon, which leaves enough of a gap.
  menu: { marginHorizontal: -SPACING.md },
  text: { maxWidth: '100%' },
});
