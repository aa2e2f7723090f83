import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable, type IconComponent } from '../components/ui';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useSessionStore } from '../hooks/useSession';
import { t } from '../i18n';
import { createStyles, durationMs, radius, shadows, spacing } from '../theme';
import type { TabRoutes } from './routes';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Inventory: Package,
  Checkout: ShoppingCart,
  Sales: ReceiptText,
  Profile: Store,
};

interface TabProps {
  name: keyof TabRoutes;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ name, isActive, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const itemCount = useSessionStore('cart', (state) => (name === 'Checkout' ? state.itemCount : 0));
  const fade = useAnimatedStyle(
    () => ({ opacity: withTiming(isActive ? 1 : 0, { duration: durationMs.tab }) }),
    [isActive],
  );
  const label = t(`common.tabs.${name}`);

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      aria-valuetext={itemCount > 0 ? t('common.tabs.cartCount', { count: itemCount }) : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.pill, fade]} />
        <Icon icon={TAB_ICONS[name]} size={21} color={isActive ? 'onBrand' : 'textSecondary'} />
        {itemCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="onBrand" allowFontScaling={false} numberOfLines={1}>
              {itemCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : itemCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={isActive ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  if (useIsKeyboardVisible()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabRoutes}
          isActive={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  iconArea: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: radius.full, backgroundColor: colors.brand, boxShadow: shadows.brand },
  badge: {
    position: 'absolute',
    top: -5,
    left: 36,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.dangerFill,
  },
}));
