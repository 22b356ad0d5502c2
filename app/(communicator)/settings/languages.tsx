export { LanguagesScreen as default } from '@/components/voices/LanguagesScreen';
