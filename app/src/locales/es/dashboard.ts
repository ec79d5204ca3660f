import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  greeting: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Buenas noches' },
  planAudit: 'Planificar auditoría',
  figures: {
    openAudits: 'Auditorías abiertas',
    lateAudits_one: '{{count}} fuera de fecha',
    lateAudits_other: '{{count}} fuera de fecha',
    overdueActions: 'Acciones vencidas',
    oldest_one: 'La más antigua, {{count}} día',
    oldest_other: 'La más antigua, {{count}} días',
    nothingLate: 'Sin retrasos',
  },
  work: {
    title: 'Mi trabajo',
    waiting: '{{count}} en espera',
    none: 'No tiene nada pendiente',
    noneHint: 'El trabajo que se le asigne aparecerá aquí.',
    more: {
      unfinished: 'Las {{count}} auditorías sin terminar',
      due: 'Las {{count}} auditorías por iniciar',
      readyToClose: 'Las {{count}} auditorías listas para cerrar',
      upcoming: 'Las {{count}} próximas auditorías',
      owed: 'Sus {{count}} acciones pendientes',
      toVerify: 'Las {{count}} acciones por verificar',
    },
    tomorrow: 'Mañana',
    readyToClose: 'Lista para cerrar',
    allVerified: 'Todas las acciones verificadas',
    noActions: 'No hicieron falta acciones',
  },
  start: {
    title: 'Aún no hay nada',
    hint: 'Aquí aparecerán sus cifras y su trabajo.',
    departments: 'Añadir departamentos',
    standard: 'Añadir una norma',
    people: 'Invitar a personas',
    audit: 'Planificar la primera auditoría',
  },
};
