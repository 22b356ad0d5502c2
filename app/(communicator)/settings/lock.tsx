export { LockSettings as default } from '@/components/lock/LockSettings';
