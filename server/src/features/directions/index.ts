export { openRoadMap, type RoadMap } from './road-map';
export { installDirections } from './routes';
