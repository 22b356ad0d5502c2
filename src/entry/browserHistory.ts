/**
 * The router gives a browser 100 ms to go back. After that it writes its address over the wrong entry,
 * and takes the late arrival for the user's own Back, which rebuilds the screens. So whatever it asks
 * of the history while the browser is still moving waits, and that arrival is kept from it.
 */
export function keepHistoryInOrder() {
  const { go, pushState, replaceState } = History.prototype;
  const waiting: (() => void)[] = [];
  let moving = false;
  const inTurn = (step: () => void) => void (moving ? waiting.push(step) : step());

  history.pushState = (...entry) => inTurn(() => pushState.apply(history, entry));
  history.replaceState = (...entry) => inTurn(() => replaceState.apply(history, entry));
  history.go = (steps) =>
    inTurn(() => {
      moving = true;
      go.call(history, steps);
    });

  addEventListener('popstate', (arrival) => {
    moving = false;
    if (waiting.length > 0) arrival.stopImmediatePropagation();
    while (!moving && waiting.length > 0) waiting.shift()?.();
  });
}
