/** Where clicking again at once is meant: fields, switches and the buttons that turn pages. */
const REPEATABLE = 'input, textarea, label, .MuiPagination-root';

/**
 * Makes a double click one action. Its second half would otherwise hit whatever the first has put under the pointer:
 * the next row's Remove, a question's button, or the backdrop of the dialog that has just opened.
 */
export function ignoreSecondClicks(): void {
  const ignore = (event: MouseEvent) => {
    if (event.detail < 2 || (event.target as Element).closest(REPEATABLE)) return;
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener('click', ignore, { capture: true });
}
