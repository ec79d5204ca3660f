import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon, Pressable, RowText, type IconName } from '../../components';
import { colors, radius } from '../../theme';
import { ROUTES } from '../registry';
import type { TabName } from '../types';

const ICONS: Record<TabName, IconName> = {
  Dashboard: 'dashboard',
  Audits: 'audit',
  Documents: 'document',
  Training: 'training',
  Complaints: 'complaint',
  Maintenance: 'maintenance',
  More: 'more',
};
const LARGEST_BADGE = 99;

const useNoBadge = (): undefined => undefined;

interface TabButtonProps {
  tab: TabName;
  selected: boolean;
  showsLabel: boolean;
  width: number;
  onPress: (tab: TabName) => void;
}

export const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { tab, selected, showsLabel, width, onPress } = props;
  const { t } = useTranslation();
  const useBadge = ROUTES.get(tab)?.useBadge ?? useNoBadge;
  const count = useBadge() ?? 0;
  const name = t(`common.tabs.${tab}`);
  const color = selected ? colors.onPrimary : colors.onPrimaryMuted;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('common.tabs.withBadge', { name, count }) : name}
      onPress={() => onPress(tab)}
      style={[styles.tab, { width }, selected && styles.selected]}
    >
      <View>
        <Icon name={ICONS[tab]} size={23} color={color} filled={selected} />
        {count > 0 && (
          <View style={styles.badgeRoom}>
            <Badge aria-hidden size={18} style={styles.badge}>
              {count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : count}
            </Badge>
          </View>
        )}
      </View>
      {showsLabel && (
        <RowText
          variant="small"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {name}
        </RowText>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tab: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radius.round },
  selected: { backgroundColor: colors.primaryHighlight },
  label: { fontSize: 11.5 },
  // Without a width of its own, the badge would be cut to the icon's.
  badgeRoom: { position: 'absolute', top: -5, left: 14, width: 40, pointerEvents: 'none' },
  badge: {
    alignSelf: 'flex-start',
    fontSize: 11,
    fontWeight: '700',
    color: colors.text,
    backgroundColor: colors.accent,
  },
});
