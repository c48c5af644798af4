export { LibrariesScreen as default } from '../features/about/LibrariesScreen';
