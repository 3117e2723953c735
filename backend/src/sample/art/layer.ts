export { encodePicture } from '../../drawing/layer';
