import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { radii, useStyles } from '../theme';

const ICON_BY_ROUTE = {
  Home: 'map',
  Orders: 'receipt',
  Tariffs: 'pricetags',
  Invite: 'gift',
  Profile: 'person',
};

// iOS has no trait for `tablist` or `tab`. VoiceOver reads the children of a `tabbar` as tabs.
const BAR_ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View {...BAR_ROLE_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = ICON_BY_ROUTE[route.name];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text
              variant="footnote"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 4 },
    pill: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryMuted },
  });
