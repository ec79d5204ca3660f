import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import type { Change } from './changes';

interface ChangeLineProps {
  change: Change;
}

export function ChangeLine({ change: { label, from, to } }: ChangeLineProps): ReactElement {
  const { t } = useTranslation();
  if (from === null && to === null) return <Text tone="neutral">{label}</Text>;
  return (
    <Text selectable>
      <Text tone="neutral">{`${label}: `}</Text>
      {to}
      {from !== null && (
        <Text tone="neutral">
          {to === null ? t('history.was', { from }) : ` (${t('history.was', { from })})`}
        </Text>
      )}
    </Text>
  );
}
