import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

interface Props {
  children: ReactNode;
  /** A sideways swipe while not zoomed in: 1 is onwards, and -1 back. */
  onSwipe(step: number): void;
}

/** Lets its content be pinched, double-tapped and dragged. */
export function Zoomable({ children, onSwipe }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** Keeps the content's edges from being dragged inside the frame. */
  function show(wantedZoom: number, x: number, y: number): void {
    'worklet';
    const zoom = clamp(wantedZoom, 1, MAX_ZOOM);
    const slack = (zoom - 1) / 2;
    view.set({
      zoom,
      x: clamp(x, -slack * width, slack * width),
      y: clamp(y, -slack * height, slack * height),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { zoom, x, y } = view.get();
    show(zoom * scaleChange, x, y);
  });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = view.get();
      show(zoom, x + changeX, y + changeY);
    })
    .onEnd(({ translationX }) => {
      const isSwipe = view.get().zoom === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => show(view.get().zoom === 1 ? DOUBLE_TAP_ZOOM : 1, 0, 0));

  const transform = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, doubleTap)}>
      <View style={styles.frame}>
        <Animated.View style={[styles.content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
