import { postToHost } from './host';

/** Asks the app to open `url`. The app checks its scheme and asks the user. */
export function requestLink(url) {
  postToHost({ type: 'link', url });
}

/** Handles the links that sanitizeElement.js rewrote, and cancels navigation by any other. */
export function interceptLinks() {
  document.addEventListener(
    'click',
    (event) => {
      const link = event.target.closest('a');
      if (!link) return;
      event.preventDefault();

      const { url } = link.dataset;
      if (url?.startsWith('#')) document.getElementById(url.slice(1))?.scrollIntoView();
      else if (url) requestLink(url);
    },
    { capture: true },
  );
}
