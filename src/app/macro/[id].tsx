export { MacroScreen as default } from '../../features/macros/MacroScreen';
