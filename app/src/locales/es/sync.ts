import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  failures: {
    needsConnection: 'Esto requiere conexión y no se puede contactar con el servidor.',
    notOnDevice: 'Esto aún no está en este dispositivo. Conéctese al servidor para obtenerlo.',
    storageFull:
      'No se ha guardado: el dispositivo no pudo almacenarlo. Libere espacio e inténtelo de nuevo.',
    notAServer: 'Ningún servidor responde en esta dirección. Revise la dirección y su conexión.',
    insecureAddress: 'La dirección debe empezar por https://.',
    unexpected: 'Algo ha fallado. Inténtelo de nuevo.',
  },
  changes: {
    auditPlanned: 'Planificó {{audit}}',
    auditEdited: 'Cambió el plan de {{audit}}',
    auditStarted: 'Inició {{audit}}',
    auditCompleted: 'Completó {{audit}}',
    auditReopened: 'Reabrió {{audit}}',
    auditClosed: 'Cerró {{audit}}',
    auditCancelled: 'Canceló {{audit}}',
    itemAnswered: 'Respondió {{item}} en {{audit}}',
    itemNoted: 'Escribió una nota sobre {{item}} en {{audit}}',
    itemGraded: 'Clasificó {{item}} en {{audit}}',
    findingAdded: 'Añadió el hallazgo «{{item}}» a {{audit}}',
    actionRaised: 'Creó la acción «{{action}}»',
    actionEdited: 'Cambió la acción «{{action}}»',
    actionSubmitted: 'Envió evidencia de «{{action}}»',
    actionVerified: 'Verificó «{{action}}»',
    actionReopened: 'Reabrió «{{action}}»',
    actionWithdrawn: 'Retiró la acción «{{action}}»',
    photoAdded: 'Añadió una foto a {{name}}',
    photoAddedPlain: 'Añadió una foto',
    photoRemoved: 'Quitó una foto de {{name}}',
    photoRemovedPlain: 'Quitó una foto',
  },
};
