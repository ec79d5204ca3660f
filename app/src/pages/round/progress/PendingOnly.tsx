import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';
import { useRound, useView } from '../state/context';

export function PendingOnly(): ReactElement {
  const { t } = useTranslation();
  const { controller } = useRound();
  const isOn = useView((view) => view.only !== null);
  return (
    <Chip label={t('round.pendingOnly')} selected={isOn} onPress={() => controller.setPendingOnly(!isOn)} />
  );
}
