const QUIET_PERIOD_MS = 300;
const TIMEOUT_MS = 3000;

async function waitForQuietDocument({ quietPeriodMs, timeoutMs }) {
  await document.fonts.ready;
  await new Promise((resolve) => {
    let quietTimer = setTimeout(finish, quietPeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(finish, quietPeriodMs);
    });

    function finish() {
      observer.disconnect();
      resolve();
    }

    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(finish, timeoutMs);
  });
}

/**
 * Waits for fonts, list layout and JavaScript-driven animations, which Playwright cannot disable.
 * An endless animation, such as a skeleton's, ends the wait at the timeout.
 */
export function waitForStableFrame(page) {
  return page.evaluate(waitForQuietDocument, {
    quietPeriodMs: QUIET_PERIOD_MS,
    timeoutMs: TIMEOUT_MS,
  });
}
