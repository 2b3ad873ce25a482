/** Runs in the page, so it stands alone. Lists what is too small, cut off, broken or overlapping. */
export function layoutFaults(dialogs) {
  const TARGET = 44;
  // A longer run of letters, such as an address or a name with no space, may break anywhere.
  const SHORT_WORDS = /(?<=^|\s)\p{L}{2,13}(?=[.,?!:]?(\s|$))/gu;
  const LEAST_SCROLLER = 120;
  const ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'menuitem'];
  const CONTROLS = `a[href],button,input,select,textarea,${ROLES.map((role) => `[role=${role}]`)}`;
  const AXES = [
    ['left', 'right', 'overflowX'],
    ['top', 'bottom', 'overflowY'],
  ];

  const faults = new Set();
  const nameOf = (node) => (node.ariaLabel || node.textContent || node.outerHTML).slice(0, 60);
  const fault = (what, node) => faults.add(`${what}: ${nameOf(node)}`);
  const shown = (node) =>
    node.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !node.closest('[aria-hidden=true],[inert]');
  const boxOf = (node) => node.getBoundingClientRect().toJSON();
  const exceeds = (box, frame, [from, to]) =>
    box[from] < frame[from] - 1 || box[to] > frame[to] + 1;
  const meet = (a, b) =>
    AXES.every(([from, to]) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > 1);

  /** The letters' own boxes, one a line, without the font's empty margins. */
  function linesOf(text, from = 0, to = text.data.trimEnd().length) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    const half = parseFloat(getComputedStyle(text.parentElement).fontSize) * 0.4;
    return [...range.getClientRects()].map(({ left, right, y, height }) => {
      const middle = y + height / 2;
      return { left, right, top: middle - half, bottom: middle + half };
    });
  }

  /** Follows a box outwards through whatever crops it, and gives the part that is in view. */
  function follow(box, node) {
    const [reach, seen] = [{ ...box }, { ...box }];
    for (let outer = node; outer !== document.body; outer = outer.parentElement) {
      const [style, frame] = [getComputedStyle(outer), boxOf(outer)];
      for (const axis of AXES) {
        const [from, to, overflow] = axis;
        if (style[overflow] === 'visible') continue;
        seen[from] = Math.max(seen[from], frame[from]);
        seen[to] = Math.min(seen[to], frame[to]);
        if (!exceeds(reach, frame, axis)) continue;
        const scrolls = /auto|scroll/.test(style[overflow]);
        // An ellipsis is fine on a control, since a tap opens the whole.
        const preview = style.textOverflow === 'ellipsis' && outer.closest(CONTROLS);
        if (!scrolls && !preview) fault('cut off', node);
        if (scrolls && frame[to] - frame[from] < LEAST_SCROLLER) fault('no room to scroll', outer);
        Object.assign(reach, { [from]: frame[from], [to]: frame[to] });
      }
    }
    if (exceeds(reach, { left: 0, right: innerWidth }, AXES[0])) fault('off the side', node);
    return seen;
  }

  // Toasts and banners float above the screen on purpose.
  const layerOf = (node) =>
    node === document.body || /absolute|fixed/.test(getComputedStyle(node).position)
      ? node
      : layerOf(node.parentElement);

  const scope = [...document.querySelectorAll(dialogs)].at(-1) ?? document.body;
  const nodes = [...scope.querySelectorAll('*')].filter(shown);

  for (const node of nodes.filter((it) => it.matches(CONTROLS))) {
    // WCAG exempts a link inside a sentence.
    if (getComputedStyle(node).display === 'inline') continue;
    const { width, height } = boxOf(node.closest('label') ?? node);
    if (Math.min(width, height) < TARGET - 0.5) {
      fault(`target of ${Math.round(width)}x${Math.round(height)}`, node);
    }
    follow(boxOf(node), node);
  }

  const inView = [];
  for (const node of nodes.filter((it) => !it.matches('textarea'))) {
    for (const text of [...node.childNodes].filter((it) => it instanceof Text && it.data.trim())) {
      const [control, layer] = [node.closest(CONTROLS), layerOf(node)];
      for (const { 0: word, index } of text.data.matchAll(SHORT_WORDS)) {
        const tops = linesOf(text, index, index + word.length).map(({ top }) => Math.round(top));
        if (new Set(tops).size > 1) fault(`"${word}" is broken`, node);
      }
      // Word by word, since the space at the end of a line may hang outside.
      const words = [...text.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
        linesOf(text, index, index + word.length),
      );
      for (const line of Map.groupBy(words, ({ top }) => Math.round(top)).values()) {
        const seen = follow({ ...line[0], right: line.at(-1).right }, node);
        if (!meet(seen, seen)) continue;
        if (control && AXES.some((axis) => exceeds(seen, boxOf(control), axis))) {
          fault('spills from its control', node);
        }
        const other = inView.find((it) => it.text !== text && it.layer === layer && meet(it, seen));
        if (other) fault(`overlaps "${other.text.data.slice(0, 30)}"`, node);
        inView.push({ ...seen, text, layer });
      }
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('scrolls sideways');
  return [...faults];
}
