import type { HistoryEntry } from '@hqms/domain/history';
import type { IconName } from '../../components';
import type { en } from '../../locales/en';
import type { Tone } from '../../theme';
import type { Wording } from './changes';

type Verb = keyof typeof en.history.verbs;

const LOOKS: Record<Verb, [IconName, Tone]> = {
  create: ['add', 'accent'],
  plan: ['calendar', 'accent'],
  raise: ['flag', 'accent'],
  update: ['edit', 'neutral'],
  answer: ['tickBox', 'neutral'],
  changeAnswer: ['edit', 'warning'],
  addPhoto: ['camera', 'neutral'],
  removePhoto: ['trash', 'warning'],
  addPage: ['camera', 'neutral'],
  removePage: ['trash', 'warning'],
  movePage: ['repeat', 'neutral'],
  makeObsolete: ['archive', 'neutral'],
  start: ['play', 'progress'],
  complete: ['tick', 'good'],
  close: ['lock', 'good'],
  cancel: ['cross', 'bad'],
  reopen: ['undo', 'warning'],
  submit: ['send', 'progress'],
  submitEvidence: ['send', 'progress'],
  verify: ['shield', 'good'],
  withdraw: ['trash', 'warning'],
  approve: ['tick', 'good'],
  reject: ['undo', 'warning'],
  acknowledge: ['eye', 'progress'],
  investigate: ['search', 'progress'],
  resolve: ['tick', 'good'],
  assign: ['person', 'progress'],
  attempt: ['training', 'progress'],
  expire: ['clock', 'neutral'],
  markDown: ['warning', 'bad'],
  returnToService: ['tick', 'good'],
  retire: ['archive', 'neutral'],
  setPassword: ['key', 'neutral'],
  resetAccess: ['key', 'warning'],
};

/** What people call these changes. */
const IN_OTHER_WORDS: Record<string, Verb> = {
  'audit create': 'plan',
  'correctiveAction create': 'raise',
  'correctiveAction submit': 'submitEvidence',
  'documentVersion addPhoto': 'addPage',
  'documentVersion removePhoto': 'removePage',
};

function verbOf({ entity, action, diff }: HistoryEntry): Verb {
  if (entity === 'auditItem' && action === 'update' && diff.new?.result !== undefined) {
    return diff.old?.result === 'pending' ? 'answer' : 'changeAnswer';
  }
  if (action === 'update' && diff.new?.fileIds !== undefined) return 'movePage';
  const verb = action.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
  return IN_OTHER_WORDS[`${entity} ${action}`] ?? (Object.hasOwn(LOOKS, verb) ? (verb as Verb) : 'update');
}

export interface Headline {
  /** Such as "Ana Ruiz reopened the audit". */
  text: string;
  icon: IconName;
  tone: Tone;
}

export function headlineOf(entry: HistoryEntry, { t, personName }: Wording): Headline {
  const verb = verbOf(entry);
  const [icon, tone] = LOOKS[verb];
  const who = entry.userId === null ? t('history.server') : personName(entry.userId) || t('history.someone');
  const thing =
    entry.entity === 'documentVersion' && entry.subject !== null
      ? t('history.version', { number: entry.subject })
      : t(`history.things.${entry.entity}`);
  return {
    text: t(`history.verbs.${verb}`, { who, thing }),
    icon,
    tone: entry.diff.new?.result === 'nonCompliant' ? 'bad' : tone,
  };
}
