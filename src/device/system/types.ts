import type { Cancel } from '@/lib/clock';

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Small values outside every database. Unlike the keychain, they come and go with the app's files. */
export interface Markers {
  get(name: string): string | null;
  set(name: string, value: string): void;
}

export interface Crypto {
  uuid(): string;
  /** In hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  /** A hash that is safe to keep among this platform's secrets. */
  hashPassword(password: string, salt: string): Promise<string>;
}

export interface Signal {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): Cancel;
}

export interface Haptics {
  selected(): void;
  refused(): void;
}

export interface System {
  platform: 'phone' | 'browser';
  secrets: Secrets;
  markers: Markers;
  crypto: Crypto;
  haptics: Haptics;
  online: Signal;
  foreground: Signal;
  /** BCP 47 tags, most preferred first. */
  locales(): string[];
  /** The bytes of a bundled file, given what importing it returns. `afresh` replaces any stored copy. */
  readAsset(asset: number, options?: { afresh: boolean }): Promise<Uint8Array>;
  /** Makes bundled font files usable under their family names. */
  loadFonts(files: Record<string, number>): Promise<void>;
}
