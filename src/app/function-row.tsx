export { FunctionRowScreen as default } from '../features/functionRow/FunctionRowScreen';
