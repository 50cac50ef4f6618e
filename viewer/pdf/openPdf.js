import { createPageList } from '../core/createPageList';
import { drawPage } from './canvases';
import { addLinks, addTextLayer, readPageText } from './layers';
import { loadPdf } from './loadPdf';
import { resolveDestination } from './resolveDestination';

function getAspectRatio(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}

export async function openPdf(bytes) {
  const pdf = await loadPdf(bytes);

  async function goToDestination(destination) {
    const target = await resolveDestination(pdf, destination);
    if (!target) return;
    pageList.setAspectRatio(
      target.pageIndex,
      getAspectRatio(await pdf.getPage(target.pageIndex + 1)),
    );
    pageList.scrollToPage(target.pageIndex, target.fraction);
  }

  async function renderPage(index, element, signal) {
    const page = await pdf.getPage(index + 1);
    signal.throwIfAborted();
    // Releases the page's decoded images, once its drawing has been cancelled.
    signal.addEventListener('abort', () => setTimeout(() => page.cleanup()));
    pageList.setAspectRatio(index, getAspectRatio(page));
    await drawPage(page, element, signal);
    await Promise.all([
      addTextLayer(page, element, signal),
      addLinks(page, element, { goToDestination, signal }),
    ]);
  }

  const pageList = createPageList({
    pageCount: pdf.numPages,
    aspectRatio: getAspectRatio(await pdf.getPage(1)),
    renderPage,
    readPageText: async (index) => readPageText(await pdf.getPage(index + 1)),
  });
  await pageList.start();
  return pageList.findSource;
}
