import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

const AT_A_TIME = 25;
export const TOP_OF_RANKING = 4;

/** The start of what may be a very long list, and the button that shows more of it. */
export function useFirstFew<T>(
  all: readonly T[],
  first = AT_A_TIME,
): [shown: readonly T[], more: ReactElement | null] {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  // A button in place of a single row would save nothing.
  const shown = all.length > limit + 1 ? all.slice(0, limit) : all;
  const count = Math.min(all.length - shown.length, Math.max(limit, AT_A_TIME));
  const more =
    count > 0 ? (
      <Button
        label={t('round.audit.showMore', { count })}
        compact
        variant="quiet"
        onPress={() => setLimit(limit + count)}
      />
    ) : null;
  return [shown, more];
}
