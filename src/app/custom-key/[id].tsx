export { CustomKeyScreen as default } from '../../features/customKeys/CustomKeyScreen';
