export { PointerScreen as default } from '@/components/access/PointerScreen';
