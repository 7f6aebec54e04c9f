import { Component } from 'react';
import { View } from 'react-native';

export default class MapView extends Component<any> {
  animateCamera = jest.fn();
  animateToRegion = jest.fn();
  fitToCoordinates = jest.fn();
  render() {
    return <View testID="map" {...this.props} />;
  }
}

export class Marker extends Component<any> {
  static Animated = Marker;
  animateMarkerToCoordinate = jest.fn();
  render() {
    return <View testID="marker" {...this.props} />;
  }
}

export const MarkerAnimated = Marker;
export const Polyline = (props: object) => <View testID="polyline" {...props} />;
export const PROVIDER_GOOGLE = 'google';
