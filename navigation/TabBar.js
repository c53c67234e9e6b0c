import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../components';
import { COLORS, FONTS, MAX_FONT_SCALE, RADII, SPACING } from '../constants/theme';

const MAX_BADGE_COUNT = 99;

/**
 * The bottom tab bar: `tabBar={(props) => <TabBar {...props} />}`. It reads the screen options
 * `title`, `tabBarIconName` (a Feather name) and `tabBarBadge` (a count, hidden at 0).
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  function openRoute(route, isFocused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIconName, tabBarBadge } = descriptors[route.key].options;
        const isFocused = index === state.index;
        return (
          <Tab
            key={route.key}
            label={title ?? route.name}
            icon={tabBarIconName}
            badgeCount={tabBarBadge}
            isFocused={isFocused}
            onPress={() => openRoute(route, isFocused)}
          />
        );
      })}
    </View>
  );
}

function Tab({ label, icon, badgeCount, isFocused, onPress }) {
  const color = isFocused ? COLORS.primary : COLORS.textSecondary;
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      role="tab"
      aria-label={hasBadge ? `${label}, ${badgeCount} due` : label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={23} color={color} />
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.singleLine}
        style={[styles.label, !isFocused && styles.inactiveLabel]}
      >
        {label}
      </AppText>
      <View style={[styles.underline, isFocused && styles.activeUnderline]} />
      {hasBadge && (
        <View style={styles.badge}>
          <AppText variant="badge" color={COLORS.onPrimary} allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 6 },
  label: { fontSize: 11.5 },
  inactiveLabel: { fontFamily: FONTS.semiBold },
  underline: { width: 20, height: 3, borderRadius: RADII.pill },
  activeUnderline: { backgroundColor: COLORS.accent },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '55%',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
});
