export { openRoadMap, type RoadMap } from './road-map';
