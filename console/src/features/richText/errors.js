export default {
  figure_not_found: 'A figure in this text no longer exists. Upload it again.',
  malformed_formula: ({ formula, reason }) => `The formula ${formula} is malformed: ${reason}.`,
};
