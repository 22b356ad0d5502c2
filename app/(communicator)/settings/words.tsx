export { MyWordsScreen as default } from '@/components/words/MyWordsScreen';
