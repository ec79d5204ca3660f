import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components';

type Earlier = { score: number | null } | null | undefined;

interface ScoreCaptions {
  /** Such as "last time 83.3". Undefined when there was no score. */
  lastTime: (earlier: Earlier) => string | undefined;
  /** What goes under a final score. */
  under: (score: number | null, earlier: Earlier) => string;
}

export function useScoreCaptions(): ScoreCaptions {
  const { t } = useTranslation();
  const format = useFormat();
  const lastTime: ScoreCaptions['lastTime'] = (earlier) =>
    earlier?.score == null ? undefined : t('round.audit.lastTime', { score: format.score(earlier.score) });
  return {
    lastTime,
    under: (score, earlier) =>
      score === null ? t('round.audit.noScore') : (lastTime(earlier) ?? t('round.progress.score')),
  };
}
