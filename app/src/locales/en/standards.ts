export const standards = {
  changes: {
    standardAdded: 'New standard: {{name}}',
    standardEdited: 'Changes to the standard {{name}}',
    checklistAdded: 'New checklist: {{name}}',
    checklistEdited: 'Changes to the checklist {{name}}',
  },
};
