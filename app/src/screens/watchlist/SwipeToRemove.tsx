import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Column } from '../../components/layout/Column';
import { createStylesHook, RADII, SPACING, useTheme } from '../../theme';

const ACTION_WIDTH = 116;
const REMOVAL_THRESHOLD = 80;

interface SwipeToRemoveProps {
  /** The row slides back if it is still mounted when the promise resolves. */
  onRemove: () => Promise<void>;
  children: ReactNode;
}

/** Removes on a swipe towards the start edge. `children` must offer the same through an accessibility action. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Swipeable's sides are physical, whatever the layout direction.
  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={isRtl ? renderRemoveAction : undefined}
      renderRightActions={isRtl ? undefined : renderRemoveAction}
      leftThreshold={REMOVAL_THRESHOLD}
      rightThreshold={REMOVAL_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpen={() => void onRemove().then(() => swipeableRef.current?.close())}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function renderRemoveAction(): ReactNode {
  return <RemoveAction />;
}

function RemoveAction(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column aria-hidden gap="xs" align="center" justify="center" style={styles.action}>
      <View style={styles.actionBackground} />
      <Icon icon={Trash} color="textInverse" />
      <AppText variant="captionStrong" color="textInverse" isCentered>
        {t('watchlist.removeShort')}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Clipping would cut off the card's shadow.
  container: { overflow: 'visible' },
  action: { minWidth: ACTION_WIDTH, paddingHorizontal: SPACING.sm },
  // Extends under the card, to fill the space behind its rounded corners.
  actionBackground: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -2 * RADII.card,
    end: 0,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
