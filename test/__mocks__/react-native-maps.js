// Behaves as react-native-maps does with Google, faults included. Nothing happens before the map is ready.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Children, Component, createContext, Fragment } from "react";
import { Dimensions, Platform, View } from "react-native";
import { createGoogleCamera } from "../googleCamera";

export const PROVIDER_GOOGLE = "google";
export const Marker = (props) => <View testID="map-marker" {...props} />;

const WasMoved = createContext(false);
const mountedShapes = new Set();
const cornerCounts = (holes = []) => holes.map((hole) => hole.length).join();

// A shape's host view has the props that Google draws, which are not always the latest ones.
const shapeView = (testID) =>
  class Shape extends Component {
    static contextType = WasMoved;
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
      // iOS throws away a polygon that changes its place among the children.
      if (this.context && testID === "map-polygon" && Platform.OS === "ios") return null;
      const isStale = this.restored && this.restored.until === JSON.stringify(this.props.coordinates);
      return (
        <View testID={testID} {...this.state.drawn} {...(isStale && { coordinates: this.restored.coordinates })} />
      );
    }
  };

export const Polygon = shapeView("map-polygon");
export const Polyline = shapeView("map-polyline");
export const Circle = shapeView("map-circle");

const flatten = (children, prefix = "") =>
  Children.toArray(children).flatMap((child) =>
    child.type === Fragment ? flatten(child.props.children, prefix + child.key) : [{ key: prefix + child.key, child }],
  );

export default class MapView extends Component {
  state = { isReady: false, keys: [], moved: [] };
  size = Dimensions.get("window");
  camera = createGoogleCamera(this.props.initialCamera, {
    emit: (name, ...values) => !this.isGone && this.props[name]?.(...values),
    paddedSize: () => {
      const { top = 0, bottom = 0 } = this.props.mapPadding ?? {};
      return { width: this.size.width, height: this.size.height - top - bottom };
    },
  });

  static getDerivedStateFromProps({ children }, state) {
    const keys = flatten(children).map(({ key }) => key);
    const [before, after] = [
      state.keys.filter((key) => keys.includes(key)),
      keys.filter((key) => state.keys.includes(key)),
    ];
    const moved = after.filter((key, index) => key !== before[index] || state.moved.includes(key));
    return { keys, moved };
  }

  componentDidMount() {
    this.setState({ isReady: true }, this.props.onMapReady);
  }

  // Android answers new padding by moving the camera to where it is.
  componentDidUpdate({ mapPadding }) {
    const isRepadded = JSON.stringify(mapPadding) !== JSON.stringify(this.props.mapPadding);
    if (isRepadded && Platform.OS === "android") this.setCamera({});
  }

  componentWillUnmount() {
    this.isGone = true;
  }

  handleLayout = (event) => {
    this.size = event.nativeEvent.layout;
    this.props.onLayout?.(event);
  };

  setCamera = (camera) => void (this.state.isReady && this.camera.move(camera));
  animateCamera = (camera) => void (this.state.isReady && this.camera.fly(camera));
  getCamera = async () => this.camera.position();
  takeSnapshot = async ({ result }) => (result === "base64" ? "c25hcHNob3Q=" : "file:///snapshot.jpg");

  render() {
    const { children, ...props } = this.props;
    return (
      <View {...props} nativeMap={() => this} onLayout={this.handleLayout}>
        {this.state.isReady &&
          flatten(children).map(({ key, child }) => (
            <WasMoved key={key} value={this.state.moved.includes(key)}>
              {child}
            </WasMoved>
          ))}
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

const cameraOf = (testID) => screen.getByTestId(testID).props.nativeMap().camera;

/** Moves the map as a finger would. */
export const panMap = ({ zoom, ...point }, testID = "map") =>
  act(() => cameraOf(testID).move({ center: toLatLng(point), zoom }, { isGesture: true }));

/** Where Google's camera aims. */
export function viewpointOfMap(testID = "map") {
  const { center, zoom } = cameraOf(testID).position();
  return { lat: center.latitude, lng: center.longitude, zoom };
}

/**
 * The map's screen is left, and returns after `meanwhile`. Android then builds the map anew, with the camera that it
 * had on leaving and each shape's first corners.
 */
export async function returnToMap(meanwhile = () => {}, testID = "map") {
  const saved = cameraOf(testID).position();
  await act(async () => meanwhile());
  if (Platform.OS !== "android") return;
  act(() => mountedShapes.forEach((shape) => shape.restore()));
  await act(async () => {
    screen.getByTestId(testID).props.onMapReady();
    cameraOf(testID).restore(saved);
  });
}
