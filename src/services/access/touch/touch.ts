import { touchOptionsSchema } from '@/types/records';

import type { MethodContext, MethodModule } from '../methodModule';
import { createTouchFilter } from './touchFilter';

function create({ clock, haptics, registry, inUse, optionsInScope, choose, name, observe }: MethodContext) {
  const filter = createTouchFilter({
    clock,
    options: optionsInScope,
    choose,
    isInUse: () => inUse() === 'touch',
    controlAt: registry.controlAt,
    refuse: haptics.refused,
    preview: name,
    observe,
  });
  const nothing = () => undefined;
  // It is never switched off: a supporter's finger works beside every other method.
  return {
    ...filter,
    start: nothing,
    stop: nothing,
    suspend: filter.cancelAll,
    resume: nothing,
    touched: () => true,
  };
}

/** Direct touch, or a mouse that is clicked. */
export const touch = {
  name: 'touch',
  needs: {
    ownKeyboard: false,
    paging: false,
    scanOrder: false,
    hover: false,
    tools: false,
    handsFree: false,
  },
  hearsKeys: () => false,
  switchesNeeded: () => 0,
  takesScreen: () => false,
  risks: ({ options }) => touchOptionsSchema.parse(options),
  timeToChooseMs: ({ holdMs }) => holdMs,
  create,
} satisfies MethodModule;
