import type { CorrectiveAction } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Pressable, RecordMark, Stack, Text, useFormat } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { usePeople } from '../../../services/core';
import { colors, radius, space } from '../../../theme';

/** As tall as the photos beside it. */
export const LINK_HEIGHT = 56;

export function ActionLink({ action }: { action: CorrectiveAction }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const owner = usePeople().nameOf(action.ownerId);
  const standing =
    action.status === 'open'
      ? t('actions.due', { day: format.day(action.dueDate) })
      : t(`actions.statuses.${action.status}`);
  return (
    <Pressable onPress={() => navigation.navigate('Action', { id: action.id })} style={styles.link}>
      <Icon name="action" tone="accent" />
      <Stack fill gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {action.description}
        </Text>
        <Text variant="caption">{`${owner} · ${standing}`}</Text>
      </Stack>
      <RecordMark id={action.id} />
      <Icon name="forward" size={16} tone="neutral" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 230,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: LINK_HEIGHT,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
});
