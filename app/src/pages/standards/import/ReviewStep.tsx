import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FormScreen,
  ListDetail,
  Notice,
  ScrollPane,
  type FormState,
} from '../../../components';
import { useLayout } from '../../../theme';
import { ColumnsCard } from './ColumnsCard';
import { PreviewRows } from './PreviewRows';
import type { Importer, Review } from './useImport';

export interface ReviewProps {
  title: string;
  importer: Importer;
  review: Review;
}

interface ReviewStepProps extends ReviewProps {
  form: FormState;
  /** Why it cannot be saved, beyond what the preview itself shows. */
  whyNot?: string | null;
  /** The fields that say what it is saved as. */
  children: ReactNode;
}

export function ReviewStep({
  title,
  importer,
  review,
  form,
  whyNot,
  children,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { kind, busy, error } = importer;
  const { source, preview, items, unticked, startAgain } = review;
  const sections = kind === 'checklist' ? preview.headings.length : 0;
  const leftOut = preview.skipped.length - sections + preview.items.length - items.length;
  const counts = [
    t(kind === 'standard' ? 'standards.clauses.count' : 'standards.questions.count', { count: items.length }),
    leftOut > 0 && t('standards.import.leftOutCount', { count: leftOut }),
  ];
  const whyEmpty = items.length === 0 ? t('standards.import.nothingTicked') : null;
  const settings = (
    <>
      <Card title={t('standards.import.saveAs')}>{children}</Card>
      <ColumnsCard kind={kind} preview={preview} onChange={review.reread} />
    </>
  );

  return (
    <FormScreen
      title={title}
      subtitle={source.name ?? t('standards.import.pasted')}
      form={{ ...form, dirty: form.dirty || unticked.size > 0 || source.name === null }}
      scroll={false}
      narrow={!isWide}
      toolbar={error !== null && <Notice tone="bad" message={error} />}
      submitLabel={t('standards.import.save')}
      disabledReason={busy ? t('standards.import.reading') : (whyNot ?? whyEmpty)}
      dockNote={counts.filter(Boolean).join(' · ')}
      otherActions={<Button label={t('standards.import.another')} variant="secondary" onPress={startAgain} />}
    >
      {isWide ? (
        <ListDetail
          list={<ScrollPane>{settings}</ScrollPane>}
          detail={<PreviewRows kind={kind} review={review} />}
        />
      ) : (
        <PreviewRows kind={kind} review={review} header={settings} />
      )}
    </FormScreen>
  );
}
