export { LanguagesScreen as default } from '../features/languages/LanguagesScreen';
