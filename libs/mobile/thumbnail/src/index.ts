export { renderThumbnail } from './renderThumbnail';
