export { KeyboardSettings as default } from '@/components/keyboard/KeyboardSettings';
