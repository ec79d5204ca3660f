import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  title: 'Informes',
  export: 'Exportar CSV',
  metric: 'Indicador',
  period: 'Periodo',
  lastDays: 'Últimos {{count}} días',
  chooseDates: 'Elegir fechas',
  from: 'Desde',
  to: 'Hasta',
  summary: 'Resumen por departamento',
  overall: 'Total',
  noDepartment: 'Sin departamento',
  emptyHint: 'Pruebe con un periodo más largo u otro departamento.',
  grains: {
    day: 'por día',
    week: 'por semana',
    month: 'por mes',
  },
  metrics: {
    'audit-compliance': {
      name: 'Cumplimiento en auditorías',
      figure: '{{value}} %',
      meaning: 'Puntuación media de las auditorías completadas en este periodo',
      rows: 'Auditorías',
      value: 'Puntuación media',
      empty: 'No se completó ninguna auditoría en este periodo',
    },
    'complaint-resolution': {
      name: 'Resolución de quejas',
      figure: '{{value}} días',
      meaning: 'Tiempo medio desde la recepción, en las quejas resueltas en este periodo',
      rows: 'Quejas',
      value: 'Tiempo medio',
      empty: 'No se resolvió ninguna queja en este periodo',
    },
    'equipment-uptime': {
      name: 'Disponibilidad de equipos',
      figure: '{{value}} %',
      meaning: 'Parte de este periodo en que los equipos no estuvieron parados',
      rows: 'Meses',
      value: 'Disponibilidad',
      empty: 'No hubo equipos en servicio en este periodo',
    },
  },
};
