// A choice is made as the finger lifts, as on a phone, and not after the mouse events that a browser then imitates.

/** How far a finger may slip and still have tapped. */
const SLIP = 10;

/** React and react-native-web would walk the tree for each of these and find nothing to do. */
const UNUSED = [
  'pointerover',
  'pointerdown',
  'gotpointercapture',
  'pointerup',
  'lostpointercapture',
  'pointerout',
  'touchmove',
  'touchcancel',
];

let landed: Touch | undefined;

const actions = new WeakMap<Element, () => void>();

/** The ref of a `.choice`. A lift calls `choose` itself, since a click would have to travel the whole tree. */
export const onLift = (choose: () => void) => (choice: Element | null) => void (choice && actions.set(choice, choose));

function onChoice<Kind extends Event>(type: string, handle?: (event: Kind, choice: HTMLElement) => void) {
  const listener = (event: Event) => {
    const choice = event.target instanceof Element && event.target.closest<HTMLElement>('.choice');
    if (!choice) return;
    event.stopPropagation();
    handle?.(event as Kind, choice);
  };
  addEventListener(type, listener, { capture: true, passive: type !== 'touchend' });
}

for (const type of UNUSED) onChoice(type);

onChoice<TouchEvent>('touchstart', ({ touches }) => (landed = touches.length === 1 ? touches[0] : undefined));

onChoice<TouchEvent>('touchend', (event, choice) => {
  const lifted = event.changedTouches[0];
  // A touch that scrolled, or that stopped a scroll, cannot be cancelled.
  if (!landed || !lifted || !event.cancelable || event.touches.length > 0) return;
  if (Math.hypot(lifted.clientX - landed.clientX, lifted.clientY - landed.clientY) > SLIP) return;
  event.preventDefault();
  actions.get(choice)?.();
});
