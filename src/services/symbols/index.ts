export type { NamedSymbol } from './lookup';
export { SYMBOL_GROUPS, type SymbolGroup } from './packs';
export { searchSymbols } from './search';
export { createSymbols } from './symbols';
