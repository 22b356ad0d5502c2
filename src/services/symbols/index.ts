export { SYMBOL_GROUPS, type SymbolGroup } from './packs';
export { searchSymbols, type SymbolEntry } from './search';
export { createSymbols, type Symbols } from './symbols';
