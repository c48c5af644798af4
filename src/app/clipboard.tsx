export { ClipboardScreen as default } from '../features/clipboard/ClipboardScreen';
