export { renderContourTile } from '../terrain/contour-tile';
export { renderHillshadeTile, renderTintTile } from '../terrain/relief-tiles';
export { readStyleAsset } from './style-assets';
