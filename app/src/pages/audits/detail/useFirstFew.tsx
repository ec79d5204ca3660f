import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

const AT_A_TIME = 25;

/** The start of what may be a very long list, and the button that shows more of it. */
export function useFirstFew<T>(all: readonly T[]): [shown: T[], more: ReactElement | null] {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(AT_A_TIME);
  const count = Math.min(all.length - limit, limit);
  const more =
    count > 0 ? (
      <Button
        label={t('round.audit.showMore', { count })}
        variant="quiet"
        onPress={() => setLimit(limit + count)}
      />
    ) : null;
  return [all.slice(0, limit), more];
}
