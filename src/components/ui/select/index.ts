export { useMethodNeeds, useReach, useSelector } from './context';
export { ScanGroup, type ScanGroupProps } from './ScanGroup';
export { ScanScope } from './ScanScope';
export { Selectable, type SelectableProps } from './Selectable';
export { InEveryScope, SelectorView } from './SelectorView';
export { usePaging } from './usePaging';
export { useSpoken, useSpokenChange } from './useSpoken';
export { useSystemUiWarning } from './useSystemUiWarning';
