export { ScanGroup, type ScanGroupProps } from './ScanGroup';
export { ScanScope } from './ScanScope';
export { Selectable, type SelectableProps, type SelectableState } from './Selectable';
