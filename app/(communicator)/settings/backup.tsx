export { BackupScreen as default } from '@/components/transfer/BackupScreen';
