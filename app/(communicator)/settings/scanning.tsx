export { ScanningScreen as default } from '@/components/access/ScanningScreen';
