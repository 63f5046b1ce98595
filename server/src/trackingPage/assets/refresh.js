/* global document, DOMParser, location */
const REFRESH_INTERVAL_MS = 10_000;

async function fetchPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REFRESH_INTERVAL_MS) });
  // 404 is the page that says the link has expired.
  if (!response.ok && response.status !== 404) {
    throw new Error(`The tracking page returned status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

async function refreshPage() {
  const offlineNote = document.getElementById('offline-note');
  try {
    const newDocument = await fetchPage();
    const main = document.querySelector('main');
    const newMain = newDocument.querySelector('main');
    if (!main.isEqualNode(newMain)) {
      main.replaceChildren(...newMain.childNodes);
      document.title = newDocument.title;
    }
    offlineNote.hidden = true;
  } catch {
    offlineNote.hidden = false;
  }
}

function refreshVisiblePage() {
  if (!document.hidden) {
    refreshPage();
  }
}

setInterval(refreshVisiblePage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshVisiblePage);
