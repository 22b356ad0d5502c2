export { ChatScreen } from './ChatScreen';
export { TranslateScreen } from './TranslateScreen';
