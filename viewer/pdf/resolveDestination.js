import { clamp } from '../core/clamp';

// Where each kind of destination holds its vertical coordinate.
const TOP_ARGUMENT_INDEXES = { XYZ: 1, FitH: 0, FitBH: 0, FitR: 3 };

/** Resolves to `{ pageIndex, fraction }` for a link's destination, or null if it has no page. */
export async function resolveDestination(pdf, destination) {
  const target =
    typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  if (!Array.isArray(target)) return null;

  const [pageReference, kind, ...coordinates] = target;
  const pageIndex = Number.isInteger(pageReference)
    ? pageReference
    : await pdf.getPageIndex(pageReference).catch(() => -1);
  if (pageIndex < 0 || pageIndex >= pdf.numPages) return null;

  const top = coordinates[TOP_ARGUMENT_INDEXES[kind.name]];
  const viewport = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
  if (typeof top !== 'number' || viewport.rotation !== 0) return { pageIndex, fraction: 0 };
  const [, y] = viewport.convertToViewportPoint(0, top);
  return { pageIndex, fraction: clamp(y / viewport.height, 0, 1) };
}
