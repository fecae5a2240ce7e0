export { renderThumbnail, renderThumbnailInStages } from './renderThumbnail';
