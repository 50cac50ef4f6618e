import {
  buildPresentation,
  materializeSlideNodes,
  parseZipLazyMedia,
  renderSlide,
} from '@aiden0z/pptx-renderer';

import { createPageList } from '../core/createPageList';
import { requestLink } from '../core/links';
import { ViewerError } from '../core/ViewerError';
import { readElementText } from '../find/marks';
import { inflateArchive } from './inflateArchive';
import { replaceSymbolCharacters } from './replaceSymbolCharacters';
import { sanitizeElement } from './sanitizeElement';

export async function openPptx(bytes) {
  await inflateArchive(bytes, 'documentExpansionBytes');
  const files = await parseZipLazyMedia(bytes.buffer);
  const presentation = buildPresentation(files, { lazySlides: true });
  const { slides, width, height } = presentation;
  if (slides.length === 0) throw new ViewerError('empty', 'The presentation has no slides.');

  function handleNavigate({ slideIndex, url }) {
    if (url) requestLink(url);
    else if (slides[slideIndex]) pageList.scrollToPage(slideIndex);
  }

  function buildSlide(index) {
    materializeSlideNodes(presentation, slides[index]);
    return renderSlide(presentation, slides[index], { onNavigate: handleNavigate, pdfjs: false });
  }

  async function renderPage(index, element, signal) {
    const slide = buildSlide(index);
    signal.addEventListener('abort', () => slide.dispose());
    slide.element.classList.add('slide');
    slide.element.style.transform = `scale(${element.clientWidth / width})`;
    sanitizeElement(slide.element);
    replaceSymbolCharacters(slide.element);
    element.append(slide.element);
    await slide.ready;
  }

  async function readPageText(index) {
    const slide = buildSlide(index);
    const { text } = readElementText(slide.element);
    slide.dispose();
    return text;
  }

  const pageList = createPageList({
    pageCount: slides.length,
    aspectRatio: width / height,
    renderPage,
    readPageText,
  });
  await pageList.start();
  return pageList.findSource;
}
