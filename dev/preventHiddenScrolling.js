/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused control, which displaces the
 * bottom sheet. A phone never scrolls such a view.
 * @returns {void}
 */
export function preventHiddenScrolling() {
  document.addEventListener('scroll', resetHiddenScroll, { capture: true });
}

function resetHiddenScroll({ target }) {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}
