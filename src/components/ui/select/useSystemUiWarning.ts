import { use } from 'react';

import { RuntimeContext } from '@/runtime/context';

const goAhead = async () => true;

/**
 * Call the result before opening a share sheet, camera, picker or browser, and go on only if it
 * resolves to true. It warns someone who is scanning, and lets everyone else straight through.
 */
export const useSystemUiWarning = () => use(RuntimeContext)?.access.mayOpenSystemUi ?? goAhead;
