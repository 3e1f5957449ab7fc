/** Lists clipped text, and controls that are small or unnamed. Runs in the page, so it has no imports. */
export function findLayoutProblems() {
  const MINIMUM_TARGET_SIZE = 48;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'button, a, input, textarea, select, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem], [role=link]';
  const ICON_GLYPHS = /\p{Private_Use}/gu;

  const getText = (node) => node.textContent.replace(ICON_GLYPHS, '').trim();
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('#system, .date-picker, select *');

  function getRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  const countLines = (rects) => new Set(rects.map((rect) => rect.top)).size;

  function isClipped(node) {
    const rects = getRects(node, 0, node.data.trimEnd().length);
    for (let element = node.parentElement; element; element = element.parentElement) {
      const { overflowX, webkitLineClamp } = getComputedStyle(element);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight + 2 * TOLERANCE)
        return true;
      const { left, right } = element.getBoundingClientRect();
      // A space at the end of a wrapped line may hang past the edge.
      const tolerance = rects.length > 1 ? 8 * TOLERANCE : TOLERANCE;
      const overflows = rects.some(
        (rect) => rect.left < left - tolerance || rect.right > right + tolerance,
      );
      if (overflowX !== 'visible' && overflows) return true;
    }
    return false;
  }

  function findTextProblems(node) {
    if (isClipped(node)) return `Clipped text: "${getText(node)}"`;
    return [...node.data.matchAll(/[\p{L}\d]{2,}/gu)]
      .filter(({ 0: word, index }) => countLines(getRects(node, index, index + word.length)) > 1)
      .map(([word]) => `Word broken across lines: "${word}"`);
  }

  function findControlProblems(control) {
    const name = control.ariaLabel || control.getAttribute('aria-labelledby') || getText(control);
    if (!name) return `Control without a name: ${control.outerHTML.slice(0, 80)}`;
    const { width, height } = control.getBoundingClientRect();
    // A lobe's element is for screen readers. The touch target is the whole diagram.
    const isTarget = control.dataset.testid !== 'lobeTarget';
    const isSmall = isTarget && Math.min(width, height) < MINIMUM_TARGET_SIZE - TOLERANCE;
    return isSmall ? `Small target (${Math.round(width)} x ${Math.round(height)}): "${name}"` : [];
  }

  const elements = [...document.body.querySelectorAll('*')].filter(isShown);
  const textNodes = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && getText(node));
  const controls = elements.filter(
    (element) => element.matches(CONTROL_SELECTOR) && !element.closest('[aria-hidden=true]'),
  );
  return [...textNodes.flatMap(findTextProblems), ...controls.flatMap(findControlProblems)];
}
