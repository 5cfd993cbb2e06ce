// Keeps a browser's history in step with the stack. What each entry showed stays in memory, so Back
// and Forward need no key name in an address, which the browser would write to disk.

import type { Place } from '@cloud-kv/core';
import type { History } from '../platform/history';
import { newId } from '../platform/new-id';
import { currentStack, goBack, onNavigation, showStack } from './navigate';
import { isSameStack, placeOf, revisitable, startsWith, type StackRoute } from './stack';

type Visit = { id: string; stack: readonly StackRoute[] };

type Options = {
  /** The address for the place that is open, or an empty one. */
  pathOf: (place: Place | undefined) => string;
  /** The user has come to an entry that this page did not make, as by pasting a link. */
  onStranger: (address: string) => void;
};

export function followHistory(history: History, { pathOf, onStranger }: Options) {
  let visits: Visit[] = [];
  let at = 0;
  /** A move of the app's own has yet to be reported, and no entry may be added until then. */
  let isMoving = false;

  /** How far off the entry of this stack is, if the app has only gone back or refused to. */
  function stepsTo(stack: readonly StackRoute[]): number | null {
    for (let back = at; back >= 0 && startsWith(visits[back]!.stack, stack); back--) {
      if (isSameStack(visits[back]!.stack, stack)) return back - at;
    }
    return null;
  }

  function move(steps: number): void {
    isMoving = true;
    history.go(steps);
  }

  /** Brings the history to where the app is. */
  function catchUp(): void {
    const stack = currentStack();
    if (isMoving || stack.length === 0) return;
    // Signing in or out changes the first screen, and nothing from before is to be shown again.
    if (visits[at]?.stack[0]?.name !== stack[0]?.name) [visits, at] = [[{ id: newId(), stack }], 0];

    const steps = stepsTo(stack);
    if (steps === 0) return history.replace(visits[at]!.id, pathOf(placeOf(stack)));
    if (steps !== null) return move(steps);
    const visit = { id: newId(), stack };
    visits = [...visits.slice(0, ++at), visit];
    history.push(visit.id, pathOf(placeOf(stack)));
  }

  function onMove(id: unknown, address: string): void {
    const from = at;
    const wasOurs = isMoving;
    isMoving = false;
    at = visits.findIndex((visit) => visit.id === id);
    const wanted = visits[at]?.stack;
    if (!wanted) {
      onStranger(address);
      // An entry without an ID is a new one, after the last. Any other is of an earlier page.
      const before = id === null ? visits.slice(0, from + 1) : [];
      [visits, at] = [[...before, { id: newId(), stack: currentStack() }], before.length];
    } else if (!wasOurs) {
      const before = currentStack();
      if (!history.isDialogOpen()) revisit(wanted, before);
      // A draft's question, or a screen that is not opened again, has left the app where it was.
      const wasRefused = isSameStack(currentStack(), before) && !isSameStack(wanted, before);
      if (wasRefused && at !== from) return move(from - at);
    }
    catchUp();
  }

  const stops = [history.onMove(onMove), onNavigation(catchUp)];
  catchUp();
  return { catchUp, stop: () => stops.forEach((stop) => stop()) };
}

function revisit(wanted: readonly StackRoute[], current: readonly StackRoute[]): void {
  // A review lets its own Back close it, and asks before anything else does.
  if (isSameStack(wanted, current.slice(0, -1))) goBack();
  else showStack(revisitable(wanted, current));
}
