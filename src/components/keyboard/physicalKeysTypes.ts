import type { Writer } from '@/services/talk';

export interface PhysicalKeys {
  writer: Writer;
  /** False while another screen or a dialog is in front. */
  active: boolean;
  /** The keys that pick the chips, in order. */
  chipKeys: readonly string[];
  onEnter?(): void;
  onEscape?(): void;
}
