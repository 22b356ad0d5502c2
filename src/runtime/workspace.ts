import type { Library } from '@/services/library';
import type { MediaShelf } from '@/services/media';
import type { BoardTables, Section } from '@/services/phrases';

/** What the editors and settings forms work on, so that the web platform can reuse them. */
export interface Workspace {
  library: Library;
  media: MediaShelf;
  boardOf(tables: BoardTables): Section[];
}
