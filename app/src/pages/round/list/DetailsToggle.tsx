import type { Id } from '@hqms/domain/records';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Pressable } from '../../../components';
import { colors, radius, size } from '../../../theme';
import { useRound } from '../state/context';

interface DetailsToggleProps {
  id: Id;
  isOpen: boolean;
  isTabStop: boolean;
}

export const DetailsToggle = memo(function DetailsToggle(props: DetailsToggleProps): ReactElement {
  const { id, isOpen, isTabStop } = props;
  const { t } = useTranslation();
  const { controller, isLive } = useRound();
  const shutIcon = isLive ? 'edit' : 'down';
  return (
    <Pressable
      aria-label={t('round.item.details')}
      aria-expanded={isOpen}
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => controller.view.setOpened(id, !isOpen)}
      style={styles.toggle}
    >
      <Icon name={isOpen ? 'up' : shutIcon} size={18} color={colors.heading} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  toggle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
});
