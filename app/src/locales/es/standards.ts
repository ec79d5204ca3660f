import type { standards as english } from '../en/standards';

export const standards: typeof english = {
  changes: {
    standardAdded: 'Norma nueva: {{name}}',
    standardEdited: 'Cambios en la norma {{name}}',
    checklistAdded: 'Lista de verificación nueva: {{name}}',
    checklistEdited: 'Cambios en la lista de verificación {{name}}',
  },
};
