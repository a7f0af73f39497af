import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { panCamera, zoomCamera, type MapCamera, type Pixel } from '@/domain/geo/map-camera';

/** The midpoint of the fingers, and the distance between them (0 for one finger). */
interface Contact extends Pixel {
  spanPx: number;
}

/** A shorter movement is still a tap on a marker. */
const DRAG_THRESHOLD_PX = 6;

function readContact({ nativeEvent }: GestureResponderEvent): Contact {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spanPx: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pans with one finger and zooms with two. An embedded map leaves vertical drags to the screen. */
export function useMapGestures(
  camera: MapCamera,
  onChange: (camera: MapCamera) => void,
  isEmbedded: boolean,
): GestureResponderHandlers {
  const start = useRef({ camera, contact: { x: 0, y: 0, spanPx: 0 } });

  function restartGesture(event: GestureResponderEvent): void {
    start.current = { camera, contact: readContact(event) };
  }

  function getDrag({ x, y }: Contact): Pixel {
    return { x: x - start.current.contact.x, y: y - start.current.contact.y };
  }

  return {
    onStartShouldSetResponderCapture: (event) => {
      restartGesture(event);
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => {
      const contact = readContact(event);
      const { x, y } = getDrag(contact);
      const isScroll = isEmbedded && Math.abs(y) > Math.abs(x);
      return contact.spanPx > 0 || (Math.hypot(x, y) > DRAG_THRESHOLD_PX && !isScroll);
    },
    onResponderMove: (event) => {
      const contact = readContact(event);
      const startSpanPx = start.current.contact.spanPx;
      const hasFingerCountChanged = contact.spanPx > 0 !== startSpanPx > 0;
      if (hasFingerCountChanged) return restartGesture(event);
      const zoomSteps = startSpanPx > 0 ? Math.log2(contact.spanPx / startSpanPx) : 0;
      onChange(panCamera(zoomCamera(start.current.camera, zoomSteps), getDrag(contact)));
    },
    onResponderTerminationRequest: () => false,
  };
}
