export { ShortcutsScreen as default } from '@/components/shortcuts/ShortcutsScreen';
