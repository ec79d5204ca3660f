import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

interface FirstFewProps<T> {
  items: readonly T[];
  children: (shown: readonly T[]) => ReactElement | ReactElement[];
}

const FEW = 4;

/** The top of a ranking, and a button for the rest. */
export function FirstFew<T>({ items, children }: FirstFewProps<T>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  // A button in place of a single row would save nothing.
  const isLong = items.length > FEW + 1;
  return (
    <>
      {children(isLong && !isOpen ? items.slice(0, FEW) : items)}
      {isLong && (
        <Button
          compact
          variant="quiet"
          label={isOpen ? t('insights.showFewer') : t('insights.showMore', { count: items.length - FEW })}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </>
  );
}
