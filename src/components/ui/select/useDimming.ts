import { useState } from 'react';

import type { UseDimming } from './types';

export const useDimming: UseDimming = () => useState(false);
