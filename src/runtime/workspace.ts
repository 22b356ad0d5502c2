import type { Library } from '@/services/library';

/** What the editors and settings forms work on, so that the web platform can reuse them. */
export interface Workspace {
  library: Library;
}
