export { SupportersScreen as default } from '@/components/account/supporters/Supporters';
