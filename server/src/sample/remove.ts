export { removeSample } from '../directory/sample';
