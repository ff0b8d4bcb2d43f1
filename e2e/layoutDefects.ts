// Functions that run in the page and return a description of each defect.

export function findSmallTouchAreas() {
  const minimumSize = 43.9;
  const controls = document.querySelectorAll(
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]',
  );
  return [...controls]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return control.checkVisibility() && Math.min(width, height) < minimumSize;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Finds text that overflows its box or breaks inside a word, and numbers cut off in a field. */
export function findClippedText() {
  const defects: string[] = [];
  const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const box = node.parentElement!.closest('div, h1, textarea')!;
    if (
      !box.checkVisibility() ||
      box.tagName === 'TEXTAREA' ||
      getComputedStyle(box).webkitLineClamp !== 'none'
    ) {
      continue;
    }
    const bounds = box.getBoundingClientRect();
    const maxRight = Math.min(bounds.right, box.parentElement!.getBoundingClientRect().right) + 1;
    for (const { 0: word, index } of node.textContent!.matchAll(/[^\s/-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { right, top, height } = range.getBoundingClientRect();
      if (
        range.getClientRects().length > 1 ||
        right > maxRight ||
        top + height / 2 > bounds.bottom
      ) {
        defects.push(`"${word}" in "${box.textContent}"`);
      }
    }
  }

  for (const input of document.querySelectorAll<HTMLInputElement>('input[inputmode]')) {
    if (input.scrollWidth > input.clientWidth + 1) {
      defects.push(`"${input.value}" in ${input.ariaLabel}`);
    }
  }
  return defects;
}
