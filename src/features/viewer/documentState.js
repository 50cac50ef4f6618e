export const INITIAL_DOCUMENT_STATE = {
  // 'opening', 'locked', 'unlocking', 'open' or 'failed'.
  status: 'opening',
  failureReason: null,
  isPasswordWrong: false,
  isZoomed: false,
  page: null,
  sheet: null,
  cell: null,
  matches: null,
};

/** Applies a message of the viewer's page, or the app's own 'unlocking'. */
export function reduceDocumentState(state, { type, ...fields }) {
  switch (type) {
    case 'opened':
      return { ...state, status: 'open' };
    case 'failed':
      return { ...state, status: 'failed', failureReason: fields.reason };
    case 'password':
      return { ...state, status: 'locked', isPasswordWrong: fields.isWrong };
    case 'unlocking':
      return { ...state, status: 'unlocking', isPasswordWrong: false };
    case 'zoom':
      return { ...state, isZoomed: fields.isZoomed };
    case 'page':
      return { ...state, page: fields };
    case 'sheet':
      return { ...state, sheet: fields, cell: null };
    case 'cell':
      return { ...state, cell: fields.cell };
    case 'matches':
      return { ...state, matches: fields };
    default:
      return state;
  }
}
