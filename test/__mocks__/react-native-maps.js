// Behaves as react-native-maps does with Google: nothing happens before the map is ready, and camera events carry the
// padded view's box (its mean latitude, and on Android a negative span across the antimeridian), never a zoom.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Component } from "react";
import { Dimensions, Platform, View } from "react-native";
import { boxOfViewpoint, wrapLng } from "../../src/utils/geo/viewport";

export const PROVIDER_GOOGLE = "google";
export const Marker = (props) => <View testID="map-marker" {...props} />;

const mountedShapes = new Set();
const cornerCounts = (holes = []) => holes.map((hole) => hole.length).join();

// A shape's host view has the props that Google draws, which are not always the latest ones.
const shapeView = (testID) =>
  class Shape extends Component {
    state = { given: this.props, drawn: this.props };
    firstProps = this.props;

    static getDerivedStateFromProps(props, { given, drawn }) {
      if (props === given) return null;
      const keepsHoles = Platform.OS === "ios" && cornerCounts(props.holes) === cornerCounts(given.holes);
      return { given: props, drawn: keepsHoles ? { ...props, holes: drawn.holes } : props };
    }

    componentDidMount() {
      mountedShapes.add(this);
    }

    componentWillUnmount() {
      mountedShapes.delete(this);
    }

    restore() {
      const { coordinates } = this.firstProps;
      this.restored = { coordinates, until: JSON.stringify(this.props.coordinates) };
      this.forceUpdate();
    }

    render() {
      const isStale = this.restored && this.restored.until === JSON.stringify(this.props.coordinates);
      return (
        <View testID={testID} {...this.state.drawn} {...(isStale && { coordinates: this.restored.coordinates })} />
      );
    }
  };

export const Polygon = shapeView("map-polygon");
export const Polyline = shapeView("map-polyline");
export const Circle = shapeView("map-circle");

export default class MapView extends Component {
  state = { isReady: false };
  camera = this.props.initialCamera;
  size = Dimensions.get("window");

  componentDidMount() {
    this.setState({ isReady: true }, this.props.onMapReady);
  }

  handleLayout = (event) => {
    this.size = event.nativeEvent.layout;
    this.props.onLayout?.(event);
  };

  setCamera(camera, isGesture = false) {
    if (!this.state.isReady) return;
    this.camera = { ...this.camera, ...camera };
    const { center, zoom } = this.camera;
    const { top = 0, bottom = 0 } = this.props.mapPadding ?? {};
    const padded = { width: this.size.width, height: this.size.height - top - bottom };
    const { south, north, west, east } = boxOfViewpoint({ lat: center.latitude, lng: center.longitude, zoom }, padded);
    const region = {
      latitude: (south + north) / 2,
      longitude: center.longitude,
      latitudeDelta: north - south,
      longitudeDelta: Platform.OS === "android" ? wrapLng(east) - wrapLng(west) : east - west,
    };
    this.props.onRegionChange?.(region, { isGesture });
    this.props.onRegionChangeComplete?.(region, { isGesture });
  }

  animateCamera = (camera) => this.setCamera(camera);
  getCamera = async () => this.camera;
  takeSnapshot = async ({ result }) => (result === "base64" ? "c25hcHNob3Q=" : "file:///snapshot.jpg");

  render() {
    const { children, ...props } = this.props;
    return (
      <View {...props} nativeMap={() => this} onLayout={this.handleLayout}>
        {this.state.isReady && children}
      </View>
    );
  }
}

const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const touchMap =
  (event) =>
  (point, testID = "map") =>
    act(async () => fireEvent(screen.getByTestId(testID), event, { nativeEvent: { coordinate: toLatLng(point) } }));

export const pressMap = touchMap("press");
export const longPressMap = touchMap("longPress");

/** Moves the map as a finger would. */
export const panMap = ({ zoom, ...point }, testID = "map") =>
  act(async () =>
    screen
      .getByTestId(testID)
      .props.nativeMap()
      .setCamera({ center: toLatLng(point), zoom }, true),
  );

/** Where Google's camera aims. */
export function viewpointOfMap(testID = "map") {
  const { center, zoom } = screen.getByTestId(testID).props.nativeMap().camera;
  return { lat: center.latitude, lng: center.longitude, zoom };
}

/** The map's screen returns. Android then builds the map anew, with each shape's first corners. */
export function returnToMap(testID = "map") {
  if (Platform.OS !== "android") return;
  act(() => mountedShapes.forEach((shape) => shape.restore()));
  fireEvent(screen.getByTestId(testID), "mapReady");
}
