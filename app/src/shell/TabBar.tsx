import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../components/controls/Touchable';
import { AppText } from '../components/display/AppText';
import { CountBadge } from '../components/display/CountBadge';
import { Icon } from '../components/display/Icon';
import { useIncomingRequestCount } from '../components/friends/useIncomingRequestCount';
import { createStylesHook, SPACING } from '../theme';

const TABS = [
  { name: 'Map', labelKey: 'common.tabs.map', icon: MapIcon },
  { name: 'Prices', labelKey: 'common.tabs.prices', icon: ChartLine },
  { name: 'Feed', labelKey: 'common.tabs.feed', icon: UsersRound },
  { name: 'Watchlist', labelKey: 'common.tabs.watchlist', icon: Bookmark },
  { name: 'Profile', labelKey: 'common.tabs.profile', icon: CircleUserRound },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestCount = useIncomingRequestCount();
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <View>
              <Icon icon={icon} size={24} color={color} />
              {name === 'Feed' && <CountBadge count={requestCount} style={styles.badge} />}
            </View>
            <AppText variant="tab" color={color} isCentered maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', gap: SPACING.xs },
  indicator: { width: 36, height: 3, marginTop: -1, marginBottom: SPACING.xs },
  selectedIndicator: { backgroundColor: colors.accent },
  badge: { top: -6, end: -12 },
}));
