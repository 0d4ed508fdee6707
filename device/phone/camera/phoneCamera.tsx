import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {callback} from 'react-native-nitro-modules';
import {
  NativePreviewView,
  VisionCamera,
  type PreviewView,
} from 'react-native-vision-camera';
import type {CameraPort, FeedProps} from '../../ports/camera';
import {cameraAccess} from './access';
import {backLenses} from './backLenses';
import {openFeedSession, type FeedSession} from './feedSession';
import {claimCamera} from './turns';

const Feed = (props: FeedProps) => {
  const {ref, lensId, zoom, width, height} = props;
  const latest = useRef(props);
  const view = useRef<PreviewView>(null);
  const session = useRef<FeedSession>(null);
  // Made once: a new value for any of these is sent to the native view again.
  const [native] = useState(() => ({
    previewOutput: VisionCamera.createPreviewOutput(),
    hybridRef: callback((created: PreviewView) => {
      view.current = created;
    }),
    // The stream's shape is certain only now.
    onPreviewStarted: callback(() => session.current?.follow()),
  }));

  useLayoutEffect(() => {
    latest.current = props;
  });
  useEffect(() => session.current?.follow(), [lensId, zoom]);
  useEffect(
    () =>
      claimCamera({
        open: () => {
          session.current = openFeedSession(
            native.previewOutput,
            () => latest.current,
          );
        },
        close: () => session.current?.close(),
      }),
    [native],
  );

  useImperativeHandle(
    ref,
    () => {
      const opened = () => session.current as FeedSession;
      return {
        focusAt: async ({x, y}, lock) => {
          try {
            // In the view's own points, which no transform around it changes.
            const point = (view.current as PreviewView).createMeteringPoint(
              x * latest.current.width,
              y * latest.current.height,
            );
            await opened().focusOn(point, lock);
            return true;
          } catch {
            return false;
          }
        },
        releaseFocus: () => session.current?.releaseFocus(),
        takePhoto: () => opened().takePhoto(),
        startClip: () => opened().startClip(),
      };
    },
    [],
  );

  return (
    <NativePreviewView
      {...native}
      resizeMode="contain"
      // Android's default surface ignores transforms and clipping.
      implementationMode="compatible"
      style={{width, height}}
    />
  );
};

export const phoneCamera: CameraPort = {
  access: async () => cameraAccess.current(),
  requestAccess: cameraAccess.request,
  listLenses: async () => (await backLenses()).map(({listed}) => listed),
  Feed,
};
