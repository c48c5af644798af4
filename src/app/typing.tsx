export { TypingScreen as default } from '../features/typing/TypingScreen';
